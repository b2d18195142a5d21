rules_version = '2';

// A path without a rule is closed to clients. That covers the directory caches,
// the nets, the M17 feed and the rate limits, which only Cloud Functions use.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour.
    function canWrite(userId) {
      return isOwner(userId)
        && !exists(/databases/$(database)/documents/deletedAccounts/$(userId));
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isNetwork(value) {
      return value in ['ASL', 'ECHOLINK', 'DMR_BM', 'DMR_TGIF', 'DMR_OTHER',
        'YSF', 'FCS', 'DSTAR', 'P25', 'M17', 'IAX'];
    }

    // Epoch milliseconds, at most 5 minutes ahead of the server.
    function isPastTime(value) {
      return isInteger(value, 0, request.time.toMillis() + 300000);
    }

    function hasOnlyFields(data, names) {
      return data.keys().hasOnly(
        names.concat(['version', 'updatedAt', 'serverUpdatedAt', 'deleted']));
    }

    function isSyncWrite(userId) {
      let data = request.resource.data;
      return canWrite(userId)
        && data.version == 1
        && data.deleted is bool
        && data.serverUpdatedAt == request.time
        && isPastTime(data.updatedAt)
        && (resource == null || data.updatedAt >= resource.data.updatedAt);
    }

    function isTombstone() {
      return request.resource.data.deleted
        && hasOnlyFields(request.resource.data, []);
    }

    // In the validators below, `data.get(name, default)` marks an optional
    // field: the default is a valid value that stands in for an absent one.

    function isSetting(name, data) {
      let value = data.value;
      return hasOnlyFields(data, ['value']) && (
        (name == 'codec' && value in ['BUILTIN', 'AMBE_USB', 'AMBE_SERVER'])
        || (name == 'theme' && value in ['dark', 'light', 'system'])
        || (name == 'txTimeoutSec' && isInteger(value, 30, 600))
        || (name == 'echoLinkProxyMode' && value in ['DIRECT', 'PUBLIC', 'CUSTOM'])
        || (name in ['btPttEnabled', 'aslDuplex'] && value is bool)
        || (name == 'pttKeyCode' && (value == null || value is int))
        || (name == 'defaultBand' && (value == null || isText(value, 16)))
        || (name in ['ambePort', 'echoLinkProxyPort']
          && (value == null || isInteger(value, 1, 65535)))
        || (name in ['ambeHost', 'echoLinkProxyHost', 'brandMeisterServer']
          && (value == null || isText(value, 260))));
    }

    function isEncrypted(data) {
      return isText(data.keyId, 32)
        && isText(data.nonce, 32)
        && isText(data.ciphertext, 2048);
    }

    function isWrappedKey(data) {
      return data.keys().hasOnly(
          ['version', 'keyId', 'salt', 'iterationCount', 'nonce', 'ciphertext'])
        && data.version == 1
        && isEncrypted(data)
        && isText(data.salt, 64)
        && isInteger(data.iterationCount, 600000, 10000000);
    }

    function isCredential(data) {
      return hasOnlyFields(data, ['keyId', 'nonce', 'ciphertext'])
        && isEncrypted(data);
    }

    function isServer(data) {
      return hasOnlyFields(data, ['network', 'name', 'host', 'port', 'username', 'node'])
        && data.network in ['DMR_OTHER', 'IAX']
        && isText(data.name, 120)
        && isText(data.host, 253)
        && isInteger(data.port, 1, 65535)
        && isText(data.get('username', ''), 80)
        && isText(data.get('node', ''), 10);
    }

    function isTarget(data) {
      return isNetwork(data.network)
        && isText(data.targetId, 32)
        && isText(data.name, 120)
        && isText(data.get('server', ''), 260);
    }

    function isFavorite(data) {
      return hasOnlyFields(data, ['network', 'targetId', 'name', 'server', 'sortKey'])
        && isTarget(data)
        && isText(data.sortKey, 64);
    }

    function isOwnNet(data) {
      return hasOnlyFields(data, ['network', 'targetId', 'name', 'server',
          'weekdays', 'localTime', 'timeZone', 'durationMin', 'description'])
        && isTarget(data)
        && data.weekdays is list
        && isInteger(data.weekdays.size(), 1, 7)
        && data.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && data.localTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]')
        && isText(data.timeZone, 64)
        && isInteger(data.get('durationMin', 60), 5, 1440)
        && isText(data.get('description', ''), 1000);
    }

    function isReminder(data) {
      return hasOnlyFields(data, ['netId', 'leadMin', 'enabled'])
        && isText(data.netId, 128)
        && isInteger(data.leadMin, 5, 120)
        && data.enabled is bool;
    }

    function isPlan(data) {
      return hasOnlyFields(data, ['netId', 'date', 'notes'])
        && isText(data.netId, 128)
        && data.date.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && isText(data.get('notes', ''), 4000);
    }

    function isContact(data) {
      return hasOnlyFields(data, ['callsign', 'qsoStart', 'qsoEnd', 'mode',
          'network', 'targetId', 'band', 'rstSent', 'rstRcvd', 'name', 'grid',
          'country', 'dxccCode', 'distanceKm', 'notes', 'stationCallsign',
          'stationGrid', 'uploadState', 'uploadError', 'extraAdif'])
        && isText(data.callsign, 32)
        && data.qsoStart is int
        && data.uploadState in ['LOCAL', 'UPLOADED', 'FAILED']
        && data.get('qsoEnd', 0) is int
        && isText(data.get('mode', ''), 32)
        && isNetwork(data.get('network', 'M17'))
        && isText(data.get('targetId', ''), 32)
        && isText(data.get('band', ''), 16)
        && isText(data.get('rstSent', ''), 16)
        && isText(data.get('rstRcvd', ''), 16)
        && isText(data.get('name', ''), 120)
        && isText(data.get('grid', ''), 10)
        && isText(data.get('country', ''), 80)
        && data.get('dxccCode', 0) is int
        && data.get('distanceKm', 0) is number
        && isText(data.get('notes', ''), 4000)
        && isText(data.get('stationCallsign', ''), 32)
        && isText(data.get('stationGrid', ''), 10)
        && isText(data.get('uploadError', ''), 500)
        && isText(data.get('extraAdif', ''), 20000);
    }

    function isAward(data) {
      return hasOnlyFields(data, ['earnedAt', 'callsign'])
        && data.earnedAt is int
        && isText(data.get('callsign', ''), 32);
    }

    function isAirTime(data) {
      return hasOnlyFields(data, ['seconds'])
        && data.seconds is number
        && data.seconds >= 0;
    }

    // `status` and `reply` are absent: only Cloud Functions write them.
    function isBugReport(data) {
      return hasOnlyFields(data, ['text', 'logAttached', 'log', 'createdAt'])
        && !data.deleted
        && isText(data.text, 5000)
        && data.logAttached is bool
        && isText(data.get('log', ''), 100000)
        && data.createdAt is int;
    }

    match /deletedAccounts/{userId} {
      allow get: if isOwner(userId);
    }

    // The profile document itself has no write rule.
    match /users/{userId} {
      allow get: if isOwner(userId);

      match /{collectionName}/{id} {
        allow read: if isOwner(userId) && collectionName != 'rateLimits';
      }

      match /keys/current {
        allow create, update: if canWrite(userId)
          && isWrappedKey(request.resource.data);
      }

      // A device reads the server's clock by writing this document.
      match /clock/current {
        allow create, update: if canWrite(userId)
          && request.resource.data == {'serverTime': request.time};
      }

      match /settings/{name} {
        allow create, update: if isSyncWrite(userId)
          && isSetting(name, request.resource.data);
      }

      match /credentials/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isCredential(request.resource.data));
      }

      match /servers/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isServer(request.resource.data));
      }

      match /favorites/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isFavorite(request.resource.data));
      }

      match /ownNets/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isOwnNet(request.resource.data));
      }

      match /netReminders/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isReminder(request.resource.data));
      }

      match /netPlans/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isPlan(request.resource.data));
      }

      match /contacts/{id} {
        allow create, update: if isSyncWrite(userId)
          && (isTombstone() || isContact(request.resource.data));
      }

      match /awards/{code} {
        allow create, update: if isSyncWrite(userId)
          && isAward(request.resource.data);
      }

      match /airTime/{deviceId} {
        allow create, update: if isSyncWrite(userId)
          && isAirTime(request.resource.data);
      }

      match /bugReports/{id} {
        allow create: if isSyncWrite(userId)
          && isBugReport(request.resource.data);
        // A push that was interrupted sends the same report again.
        allow update: if isSyncWrite(userId)
          && request.resource.data.diff(resource.data).affectedKeys()
            .hasOnly(['serverUpdatedAt']);
      }
    }
  }
}
