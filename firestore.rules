rules_version = '2';

// A client can write one kind of document: its own outbox. Everything else, roles and
// subscriptions included, is written by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function hasRole(roles) {
      return request.auth != null && request.auth.token.get('role', null) in roles;
    }

    function isUser(uid) {
      return hasRole(['owner', 'supervisor', 'worker']) && request.auth.uid == uid;
    }

    function isBatch(data) {
      return data.keys().hasOnly(['sentAt', 'items'])
        && data.sentAt is int
        && data.items is string
        && data.items.size() <= 300000;
    }

    function rolesFor(feedId) {
      let limited = {'farm': ['owner', 'supervisor'], 'books': ['owner']};
      return limited.get(feedId.split('-')[0], ['owner', 'supervisor', 'worker']);
    }

    // A claim can be an hour stale, so the feed's own list of readers has the last word.
    function readsFeed(feedId) {
      let head = get(/databases/$(database)/documents/feeds/$(feedId)).data;
      return request.auth.uid in head.readers && !head.deleted;
    }

    match /users/{uid} {
      allow get: if isUser(uid);

      match /outbox/{installId} {
        allow create, update: if isUser(uid)
          && installId.matches('[0-9A-Za-z]{16}')
          && isBatch(request.resource.data);
      }
    }

    match /feeds/{feedId}/{entity}/{id} {
      allow read: if hasRole(rolesFor(feedId)) && readsFeed(feedId);
    }
  }
}
