rules_version = '2';

// A client writes a document only when it is that document's one owner. Whatever a group shares
// is written by the server, so it has no write rule here. What is not allowed below is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    // Once an account's address is proved, a sign-in token from before that no longer counts.
    function tokenCounts(granted) {
      return granted.provenEmail == null
        || (request.auth.token.email_verified == true && request.auth.token.email == granted.provenEmail);
    }
    function access() {
      let granted = get(/databases/$(database)/documents/access/$(request.auth.uid)).data;
      return tokenCounts(granted) ? granted : null;
    }
    // Onboarded and not deleted. A deleted account's access grants nothing below either.
    function isUser() {
      return request.auth != null && !access().deleted;
    }
    function isSelf(userId) {
      return isUser() && request.auth.uid == userId;
    }
    // External players and guardians too.
    function isOnTeam(teamId) {
      return request.auth != null && teamId in access().teams;
    }
    function isMember(teamId) {
      return request.auth != null && teamId in access().memberTeamIds;
    }
    function hasRole(teamId, roles) {
      return isOnTeam(teamId) && access().teams[teamId].roles.hasAny(roles);
    }
    // The caller's own spot, or a dependent's.
    function holdsSpot(spotId) {
      return request.auth != null && spotId in access().spotIds;
    }
    function isInLeague(leagueId) {
      return request.auth != null && leagueId in access().leagueIds;
    }
    function organizes(leagueId) {
      return request.auth != null && leagueId in access().organizerOf;
    }
    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }
    function hasExactly(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }
    function isText(value, limit) {
      return value is string && value.size() <= limit;
    }

    // People

    match /access/{uid} {
      allow get: if request.auth.uid == uid && (resource == null || tokenCounts(resource.data));
    }

    match /users/{userId} {
      function hasValidPreferences(user) {
        return user.theme in ['system', 'light', 'dark']
          && hasExactly(user.notify, resource.data.notify.keys())
          && user.notify.values().hasOnly([true, false]);
      }
      allow get: if (request.auth.uid == userId && resource == null) || isSelf(userId) || userId in access().dependentIds;
      // What others can see of a person changes through the server, in one commit with every copy of it.
      allow update: if isSelf(userId) && changesOnly(['theme', 'notify']) && hasValidPreferences(request.resource.data);
    }

    match /profiles/{userId} {
      allow get: if isUser();
    }

    match /contacts/{userId} {
      allow get: if isUser() && (
        request.auth.uid == userId
        || userId in access().dependentIds
        || resource.data.visibility == 'everyone'
        || (resource.data.visibility == 'team' && access().memberTeamIds.hasAny(resource.data.teamIds))
      );
    }

    match /guardianInvites/{childId} {
      allow get: if childId in access().dependentIds;
    }

    // Teams

    match /teams/{teamId} {
      allow get: if isUser();
    }

    match /publicRosters/{teamId} {
      allow get: if isUser();
    }

    match /rosters/{teamId} {
      allow get: if isMember(teamId);
    }

    match /invites/{inviteId} {
      allow read: if hasRole(resource.data.teamId, ['admin']);
    }

    match /spotDetails/{spotId} {
      allow read: if hasRole(resource.data.teamId, ['admin', 'coach']);
    }

    match /joinRequests/{requestId} {
      allow read: if isSelf(resource.data.askedBy) || hasRole(resource.data.teamId, ['admin']);
    }

    // Events

    // An event holds its answers and its published lineup, by spot. Notes and drafts are kept apart from it.
    match /events/{eventId} {
      allow read: if isMember(resource.data.teamId) || (isUser() && resource.data.externalSpotIds.hasAny(access().spotIds));
    }

    match /answerNotes/{noteId} {
      allow read: if isMember(resource.data.teamId) || holdsSpot(resource.data.spotId);
    }

    match /teams/{teamId}/lineupDrafts/{eventId} {
      allow get: if hasRole(teamId, ['admin', 'coach', 'captain']);
    }

    match /gameRequests/{eventId} {
      allow read: if hasRole(resource.data.teamId, ['admin', 'coach']);
    }

    match /calendarFeeds/{uid} {
      allow get: if isSelf(uid);
    }

    // Games

    function gameById(gameId) {
      return get(/databases/$(database)/documents/games/$(gameId)).data;
    }
    function follows(game) {
      return isUser() && (
        game.teamIds.hasAny(access().memberTeamIds)
        || isInLeague(game.leagueId)
        || game.externalSpotIds.hasAny(access().spotIds)
      );
    }

    match /games/{gameId} {
      allow read: if follows(resource.data);

      match /events/{clientId} {
        function scoresFor(game, teamId) {
          return isMember(teamId)
            && !access().teams[teamId].archived
            && (hasRole(teamId, ['admin', 'coach']) || request.auth.uid in game.scorekeeperIds);
        }
        function mayScore(game) {
          return !game.locked && game.state != 'cancelled'
            && (organizes(game.leagueId) || scoresFor(game, game.homeTeamId) || scoresFor(game, game.awayTeamId));
        }
        function isId(value) {
          return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{19,63}');
        }
        function isShort(key) {
          let value = request.resource.data.get(key, null);
          return value == null || isText(value, 200);
        }
        // The server checks each kind's own fields, and counts an event for nothing if they are wrong.
        function isGameEvent(event) {
          return event.keys().hasOnly([
              'clientId', 'sheetId', 'seq', 'recorderId', 'kind', 'replaces', 'targetId', 'fromSheetId', 'fromSeq',
              'period', 'clock', 'runningSince', 'rules', 'teamId', 'playerId', 'playerIds', 'assist1Id', 'assist2Id',
              'strength', 'emptyNet', 'penaltyShot', 'penaltyTypeCode', 'severity', 'minutes', 'scored',
              'home', 'away', 'decidedIn', 'forfeit'
            ])
            && event.clientId == clientId && isId(clientId) && isId(event.sheetId)
            && event.seq is int && event.seq >= 0 && event.seq < 2000
            && isText(event.kind, 20)
            && isShort('replaces') && isShort('targetId') && isShort('fromSheetId') && isShort('clock')
            && isShort('runningSince') && isShort('teamId') && isShort('playerId') && isShort('assist1Id')
            && isShort('assist2Id') && isShort('strength') && isShort('penaltyTypeCode') && isShort('severity')
            && isShort('decidedIn')
            && event.get('fromSeq', 0) + event.get('period', 0) + event.get('minutes', 0) + event.get('home', 0) + event.get('away', 0) is int
            && [event.get('emptyNet', null), event.get('penaltyShot', null), event.get('scored', null), event.get('forfeit', null)].hasOnly([true, false, null])
            && event.get('rules', {}).keys().size() <= 20
            && event.get('playerIds', []).join('').size() <= 4000;
        }
        allow read: if follows(gameById(gameId));
        allow create: if isSelf(request.resource.data.recorderId) && isGameEvent(request.resource.data) && mayScore(gameById(gameId));
        // A phone that never heard the answer sends the same event again.
        allow update: if isSelf(resource.data.recorderId) && request.resource.data == resource.data;
      }
    }

    match /gameLogs/{gameId} {
      allow get: if follows(gameById(gameId));
    }

    // Statistics

    match /statLines/{lineId} {
      allow read: if isMember(resource.data.teamId) || isInLeague(resource.data.leagueId);
    }

    match /seasonTotals/{totalsId} {
      allow read: if isMember(resource.data.teamId) || isInLeague(resource.data.leagueId);
    }

    match /teamTotals/{teamId} {
      allow get: if isMember(teamId);
    }

    match /careers/{spotId} {
      allow get: if isUser() && (resource.data.isPublic || isMember(resource.data.teamId));
      // Naming `userId` makes a list be one person's, so that nobody can page through everyone.
      allow read: if isUser() && resource.data.userId is string && (
        resource.data.userId == request.auth.uid
        || resource.data.userId in access().dependentIds
        || resource.data.isPublic == true
      );
    }

    // Leagues

    match /leagues/{leagueId} {
      allow get: if isInLeague(leagueId);
    }

    match /seasons/{seasonId} {
      allow read: if organizes(resource.data.leagueId)
        || (isInLeague(resource.data.leagueId) && resource.data.state in ['active', 'finished']);
    }

    match /schedules/{seasonId} {
      allow get: if organizes(resource.data.leagueId);
    }

    match /standings/{seasonId} {
      allow get: if isInLeague(resource.data.leagueId);
    }

    match /articles/{articleId} {
      allow read: if organizes(resource.data.leagueId)
        || (isInLeague(resource.data.leagueId) && resource.data.published == true);
    }

    // Finances

    function keepsKitty(teamId) {
      return hasRole(teamId, ['admin', 'treasurer']);
    }

    match /priceItems/{itemId} {
      allow read: if isMember(resource.data.teamId);
    }

    // External players too: they have charges to pay.
    match /paymentDetails/{teamId} {
      allow get: if isOnTeam(teamId);
    }

    match /charges/{chargeId} {
      allow read: if holdsSpot(resource.data.spotId)
        || keepsKitty(resource.data.teamId)
        || (isUser() && resource.data.spotId in access().formerSpots);
    }

    match /chargeSuggestions/{suggestionId} {
      allow read: if keepsKitty(resource.data.teamId);
    }

    match /ledgerEntries/{entryId} {
      allow read: if keepsKitty(resource.data.teamId);
    }

    match /kitties/{teamId} {
      allow get: if keepsKitty(teamId);
    }

    // Chat and clips

    function isCount(value, limit) {
      return value is int && value >= 0 && value <= limit;
    }
    function isUuid(id) {
      return id.matches('[0-9a-f]{8}-[0-9a-f-]{27}');
    }

    // A thread's id is team~{teamId} or direct~{userId}~{userId}, so who is in it follows from access alone.
    match /threads/{threadId} {
      function idPart(index) {
        return threadId.split('~')[index];
      }
      function family() {
        return access().dependentIds.concat([request.auth.uid]);
      }
      function takesPart() {
        return isUser() && (idPart(0) == 'team' ? isOnTeam(idPart(1)) : family().hasAny([idPart(1), idPart(2)]));
      }
      function isOpenToCaller(thread) {
        return !thread.closed && (thread.lastSentAt != null || request.auth.uid in thread.openerIds);
      }
      function mayPost() {
        return takesPart() && (threadId == 'team~' + idPart(1)
          ? !access().teams[idPart(1)].archived
          : isOpenToCaller(get(/databases/$(database)/documents/threads/$(threadId)).data));
      }
      allow get: if takesPart();
      allow list: if isUser() && resource.data.personIds.hasAny(family());

      match /messages/{messageId} {
        function isAttachment(file) {
          return hasExactly(file, ['storageKey', 'name', 'mimeType', 'size', 'width', 'height', 'durationSec'])
            && isText(file.storageKey, 300) && file.storageKey != ''
            && isText(file.name, 255) && file.name != ''
            && isText(file.mimeType, 100)
            && isCount(file.size, 200 * 1024 * 1024)
            && isCount(file.width, 10000) && isCount(file.height, 10000) && isCount(file.durationSec, 86400);
        }
        function isMessage(message) {
          return hasExactly(message, ['authorId', 'text', 'attachment', 'sentAt'])
            && message.authorId == request.auth.uid
            && message.sentAt == request.time
            && isText(message.text, 4000)
            && (message.attachment == null ? message.text.trim() != '' : isAttachment(message.attachment));
        }
        allow read: if takesPart();
        allow create: if mayPost() && isUuid(messageId) && isMessage(request.resource.data);
      }
    }

    match /readMarks/{uid} {
      function areMarks(readAt, mutedIds) {
        return readAt is map && mutedIds is list
          && readAt.values().join('').size() == 24 * readAt.size()
          && readAt.keys().concat(mutedIds).join(' ').size() <= 300000;
      }
      allow get: if isSelf(uid);
      allow create, update: if isSelf(uid)
        && request.resource.data.keys().hasOnly(['readAt', 'mutedIds'])
        && areMarks(request.resource.data.get('readAt', {}), request.resource.data.get('mutedIds', []));
    }

    match /blocks/{uid} {
      allow get: if isSelf(uid);
    }

    // The project's operator appoints them, in the console.
    match /moderators/{uid} {
      allow get: if isSelf(uid);
    }

    match /messageReports/{reportId} {
      allow read: if resource.data.teamId == null
        ? isUser() && exists(/databases/$(database)/documents/moderators/$(request.auth.uid))
        : hasRole(resource.data.teamId, ['admin']);
    }

    // A clip's audience starts as team~{teamId}. Only the server widens it, to league~{leagueId}.
    match /clips/{clipId} {
      function isAmong(audience) {
        return audience[0] == 'team' ? isMember(audience[1]) : isInLeague(audience[1]);
      }
      function isClip(clip) {
        return hasExactly(clip, ['gameId', 'teamIds', 'teamId', 'audience', 'playerIds', 'minute', 'storageKey', 'durationSec', 'uploaderId', 'createdAt'])
          && clip.uploaderId == request.auth.uid
          && clip.createdAt == request.time
          && clip.audience == 'team~' + clip.teamId
          && clip.teamId in clip.teamIds
          && clip.teamIds == get(/databases/$(database)/documents/games/$(clip.gameId)).data.teamIds
          && clip.playerIds is list && clip.playerIds.size() <= 10 && clip.playerIds.join('').size() <= 2000
          && clip.minute.matches('[0-9]{1,3}(:[0-5][0-9])?')
          && isText(clip.storageKey, 300) && clip.storageKey != ''
          && isCount(clip.durationSec, 60);
      }
      allow read: if isAmong(resource.data.audience.split('~'));
      // An upload looks first whether an earlier try got through.
      allow get: if isUser() && (resource == null || resource.data.uploaderId == request.auth.uid);
      allow create: if isMember(request.resource.data.teamId) && isUuid(clipId) && isClip(request.resource.data);
    }

    // Notifications and media

    match /notifications/{notificationId} {
      allow read: if isSelf(resource.data.userId);
      allow update: if isSelf(resource.data.userId) && changesOnly(['readAt']) && isText(request.resource.data.readAt, 24);
    }

    match /media/{storageKey} {
      function isSmallFile(file) {
        return hasExactly(file, ['ownerId', 'personal', 'mimeType', 'bytes'])
          && file.personal is bool
          && isText(file.mimeType, 100)
          && file.bytes is bytes
          && file.bytes.size() <= 900 * 1024;
      }
      allow get: if isUser();
      allow create: if isSelf(request.resource.data.ownerId) && storageKey.size() >= 20 && isSmallFile(request.resource.data);
      // A logo or an article's image belongs to the group.
      allow delete: if isUser() && (resource == null || (resource.data.personal && isSelf(resource.data.ownerId)));
    }
  }
}
