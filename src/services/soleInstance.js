/** A phone runs one copy of an app, so there is never another to wait for. */
export async function becomeSoleInstance() {}
