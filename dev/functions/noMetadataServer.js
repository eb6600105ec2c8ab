// Google's auth library otherwise probes the cloud metadata address. The CLI lists the functions
// in a process with an environment of its own, so this cannot be left to whoever starts it.
process.env.METADATA_SERVER_DETECTION = 'none';
