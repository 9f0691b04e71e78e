rules_version = '2';

// Anything not matched here is refused. Clients write only documents they own;
// every other change goes through a callable.
service cloud.firestore {
  match /databases/{database}/documents {
    function account() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // The claim alone is not enough: a token outlives deletion by up to an hour.
    function isActive() {
      return request.auth.token.role == account().role
        && account().deletedAt == null
        && account().suspendedAt == null;
    }

    function hasRole(role) {
      return request.auth.token.role == role && isActive();
    }

    function isSelf(uid) {
      return request.auth.uid == uid && isActive();
    }

    function isApprovedBuyer() {
      return hasRole('buyer') && account().buyerStatus == 'approved';
    }

    function dealPath(dealId) {
      return /databases/$(database)/documents/deals/$(dealId);
    }

    function seesListing(dealId) {
      return hasRole('reviewer')
        || (isApprovedBuyer() && get(dealPath(dealId)).data.status == 'live');
    }

    function isChosenBuyer(dealId) {
      return isApprovedBuyer()
        && get(/databases/$(database)/documents/offers/$(dealId + '_' + request.auth.uid)).data.chosenBy != null;
    }

    // Decided from the id, so that a document that doesn't exist yet isn't a refusal.
    function endsWithOwnUid(documentId) {
      return isSelf(documentId.split('_')[documentId.split('_').size() - 1]);
    }

    function incoming() {
      return request.resource.data;
    }

    function changesOnly(keys) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(keys);
    }

    match /users/{uid} {
      function mutesKinds(muted) {
        return muted.size() == muted.toSet().size() && muted.hasOnly([
          'deal_accepted',
          'deal_rejected',
          'deal_reported',
          'deal_status_changed',
          'closing_reminder',
          'offer_invited',
          'offer_received',
          'offer_updated',
          'new_match',
          'new_message',
          'qualification_decided',
          'report_corrected',
          'review_due',
          'showing_booked',
          'showing_moved',
          'showing_cancelled',
          'access_changed',
          'showing_reminder'
        ]);
      }

      // Open to a closed account's own token too, so that the app can say why it is shut out.
      allow get: if request.auth.uid == uid || hasRole('reviewer');
      allow update: if isSelf(uid)
        && changesOnly(['name', 'phone', 'searchTerms', 'notificationSettings'])
        && incoming().get('searchTerms', {}).keys().size() <= 300
        && incoming().get('searchTerms', {}).values().hasOnly([true])
        && incoming().name.matches('\\S.{0,79}')
        && incoming().phone.matches('[+]1[2-9][0-9]{9}')
        && incoming().notificationSettings.keys().hasOnly(['muted'])
        && incoming().notificationSettings.muted.keys().hasOnly(['push', 'email'])
        && mutesKinds(incoming().notificationSettings.muted.push)
        && mutesKinds(incoming().notificationSettings.muted.email);

      // A write names the revision that it was based on, so it can't overwrite another device's unseen.
      function savesDraft(role) {
        return request.auth.uid == uid
          && hasRole(role)
          && incoming().keys().hasOnly(['values', 'round', 'savedAt', 'revision', 'baseRevision', 'writerRevisions', 'expiresAt'])
          && incoming().values is string
          && incoming().values.size() <= 200000
          && incoming().round is int
          && incoming().savedAt is int
          && incoming().get('expiresAt', request.time) is timestamp
          && incoming().revision.matches('[\\w-]{1,64}')
          && incoming().get('writerRevisions', []).size() <= 20
          && incoming().revision != incoming().baseRevision
          && incoming().baseRevision == (resource == null ? null : resource.data.get('revision', null));
      }

      // A draft names the round it grew from, so a late save can't revive a submitted one.
      match /dealDrafts/{dealId} {
        allow read, delete: if isSelf(uid);
        allow create, update: if savesDraft('wholesaler')
          && (exists(dealPath(dealId))
            ? get(dealPath(dealId)).data.wholesalerId == uid
              && get(dealPath(dealId)).data.status == 'rejected'
              && get(dealPath(dealId)).data.round == incoming().round
            : incoming().round == 0);
      }

      match /applicationDrafts/{draftId} {
        allow read, delete: if isSelf(uid);
        allow create, update: if savesDraft('buyer')
          && draftId == uid
          && account().buyerStatus in [null, 'denied'];
      }

      match /reviewDrafts/{dealId} {
        allow read, delete: if isSelf(uid);
        allow create, update: if savesDraft('reviewer');
      }

      // Read only by account deletion.
      match /files/{fileName} {
        allow create, update: if isSelf(uid)
          && incoming().keys().hasOnly(['key'])
          && incoming().key is string
          && incoming().key.size() <= 250;
      }
    }

    match /buyerQualifications/{uid} {
      allow read: if hasRole('reviewer') || isSelf(uid);
    }

    match /deals/{dealId} {
      // A draft has no deal yet, and its owner has to be able to learn that.
      allow get: if resource == null && isActive();
      allow read: if hasRole('reviewer')
        || isSelf(resource.data.wholesalerId)
        || (isApprovedBuyer() && resource.data.status == 'live');
      allow get: if isChosenBuyer(dealId);

      match /events/{version} {
        allow read: if hasRole('reviewer') || isSelf(get(dealPath(dealId)).data.wholesalerId);
      }
    }

    match /conversations/{dealId} {
      // Decided from the deal, so that "no message yet" isn't a refusal.
      function takesPart() {
        return hasRole('reviewer') || isSelf(get(dealPath(dealId)).data.wholesalerId);
      }

      allow get: if takesPart();
      allow list: if isSelf(resource.data.wholesalerId);

      match /messages/{number} {
        allow read: if takesPart();
      }
    }

    match /reviews/{dealId} {
      allow read: if hasRole('reviewer');

      match /notes/{noteId} {
        allow read: if hasRole('reviewer');
      }
    }

    match /reviewTallies/{day} {
      allow read: if hasRole('reviewer');
    }

    match /damageReports/{dealId} {
      allow get: if seesListing(dealId) || isChosenBuyer(dealId);

      match /earlierVersions/{version} {
        allow read: if hasRole('reviewer');
      }
    }

    match /valuations/{dealId} {
      allow get: if seesListing(dealId)
        || isSelf(get(dealPath(dealId)).data.wholesalerId)
        || isChosenBuyer(dealId);
    }

    match /reportViews/{viewId} {
      allow get: if endsWithOwnUid(viewId);
      allow create, update: if isApprovedBuyer()
        && incoming().keys().hasOnly(['dealId', 'buyerId', 'reportVersion', 'viewedAt'])
        && viewId == incoming().dealId + '_' + request.auth.uid
        && incoming().buyerId == request.auth.uid
        && incoming().viewedAt == request.time
        && (get(dealPath(incoming().dealId)).data.status == 'live'
          || isChosenBuyer(incoming().dealId))
        && get(dealPath(incoming().dealId)).data.reportVersion == incoming().reportVersion;
    }

    match /availabilityWindows/{windowId} {
      allow read: if seesListing(resource.data.dealId);
    }

    match /bookedSlots/{slotId} {
      allow read: if seesListing(resource.data.dealId)
        || isSelf(get(dealPath(resource.data.dealId)).data.wholesalerId);
    }

    match /showings/{showingId} {
      allow read: if hasRole('reviewer') || isSelf(resource.data.buyerId);
    }

    match /offers/{offerId} {
      allow get: if resource == null && endsWithOwnUid(offerId);
      allow read: if hasRole('reviewer') || isSelf(resource.data.buyerId);
    }

    match /complaints/{complaintId} {
      allow read: if hasRole('reviewer');
    }

    match /savedCriteria/{searchId} {
      allow read, delete: if isSelf(resource.data.buyerId);
    }

    match /notifications/{notificationId} {
      allow read: if isSelf(resource.data.userId);
      allow update: if isSelf(resource.data.userId)
        && changesOnly(['read'])
        && incoming().read is bool;
    }

    // An outdated app must learn that it is, even before sign-in.
    match /settings/app {
      allow get: if true;
    }

    // Always empty. The app counts it to learn whether the server answers.
    match /heartbeat/{id} {
      allow list: if true;
    }

    match /settings/review {
      allow get: if isActive();
    }
  }
}
