rules_version = '2';

// Whatever no rule allows is denied. That covers every collection outside `users`, which only the
// server uses.
service cloud.firestore {
  match /databases/{database}/documents {
    // The account document holds the email, Plus and usage. It has no rule of its own: only the
    // server writes it, and the app receives its fields from the callables.
    match /users/{uid} {
      // Only the token of an email sign-in has `sessionId`. Tokens outlive a revocation and a
      // deletion, so the account document must still list it.
      function isBoundOwner() {
        return request.auth != null
          && request.auth.uid == uid
          && request.auth.token.sessionId
            in get(/databases/$(database)/documents/users/$(uid)).data.sessionIds;
      }

      // No rule allows a delete: a deleted record stays as a tombstone for the other devices.
      match /tasks/{id} {
        allow read: if isBoundOwner();
        allow create, update: if isBoundOwner() && isTask(request.resource.data, id);
      }

      match /lists/{id} {
        allow read: if isBoundOwner();
        allow create, update: if isBoundOwner() && isList(request.resource.data, id);
      }

      match /reviews/{id} {
        allow read: if isBoundOwner();
        allow create, update: if isBoundOwner() && isReview(request.resource.data, id);
      }

      match /memory/{id} {
        allow read: if isBoundOwner();
        allow create, update: if isBoundOwner() && isMemoryItem(request.resource.data, id);
      }

      match /settings/{id} {
        allow read: if isBoundOwner();
        allow create, update: if isBoundOwner() && isSettings(request.resource.data, id);
      }

      match /sync/counter {
        allow get: if isBoundOwner();
        allow create, update: if isBoundOwner() && isCounter(request.resource.data);
      }
    }

    // Reading a missing field is an error, which denies the write. Every field is thus required.
    function isRecord(data, id, ownFields) {
      return data.keys().hasOnly(
          ownFields.concat(['id', 'createdAt', 'updatedAt', 'version', 'stamps', 'seq']))
        && data.id == id
        && isId(id)
        && data.createdAt is int
        && data.updatedAt is int
        && isCount(data.version)
        && data.stamps is map
        && isCount(data.seq)
        && (resource == null
          || (data.version >= resource.data.version && data.seq > resource.data.seq));
    }

    // Rules cannot iterate, so the app validates each step when it pulls a task. A merge unites
    // the steps of several devices, so their limit is higher than the app's limit of 100.
    function isTask(data, id) {
      return isRecord(data, id, [
          'title', 'notes', 'listId', 'dueDate', 'dueTime', 'reminderAt', 'movedFrom', 'movedAt',
          'moveCount', 'originalDueDate', 'movePromptAnswered', 'priority', 'status', 'order',
          'source', 'completedAt', 'deletedAt', 'purged', 'repeat', 'seriesId', 'seriesIndex',
          'steps'
        ])
        && isText(data.title, 200)
        && isText(data.notes, 2000)
        && (data.listId == null || isId(data.listId))
        && (data.dueDate == null || isDay(data.dueDate))
        && (data.dueTime == null || isTime(data.dueTime))
        && (data.reminderAt == null || isWallClock(data.reminderAt))
        && (data.movedFrom == null || isDay(data.movedFrom))
        && (data.movedAt == null || data.movedAt is int)
        && isCount(data.moveCount)
        && (data.originalDueDate == null || isDay(data.originalDueDate))
        && data.movePromptAnswered is bool
        && data.priority in ['none', 'low', 'high']
        && data.status in ['open', 'done', 'deleted']
        && data.order is int
        && data.source in ['typed', 'voice', 'image', 'chat', 'shortcut', 'widget']
        && (data.completedAt == null || data.completedAt is int)
        && (data.deletedAt == null || data.deletedAt is int)
        && data.purged is bool
        && (data.repeat == null || isRepeat(data.repeat))
        && (data.seriesId == null || isId(data.seriesId))
        && isCount(data.seriesIndex)
        && data.steps is list
        && data.steps.size() <= 1000;
    }

    function isRepeat(repeat) {
      return repeat.keys().hasOnly(
          ['unit', 'interval', 'weekdays', 'dayOfMonth', 'month', 'afterCompletion'])
        && repeat.unit in ['day', 'week', 'month', 'year']
        && isInRange(repeat.interval, 1, 999)
        && repeat.weekdays.hasOnly([0, 1, 2, 3, 4, 5, 6])
        && repeat.weekdays.size() <= 7
        && (repeat.dayOfMonth == null || isInRange(repeat.dayOfMonth, 1, 31))
        && (repeat.month == null || isInRange(repeat.month, 1, 12))
        && repeat.afterCompletion is bool;
    }

    function isList(data, id) {
      return isRecord(data, id, ['name', 'color', 'order', 'deleted'])
        && isText(data.name, 40)
        && data.color in ['green', 'blue', 'amber', 'purple', 'teal', 'pink', 'brown', 'gray']
        && data.order is int
        && data.deleted is bool;
    }

    function isReview(data, id) {
      return isRecord(data, id,
          ['kind', 'periodStart', 'periodEnd', 'noteText', 'generatedAt', 'edited'])
        && data.kind in ['evening', 'weekly']
        && isDay(data.periodStart)
        && isDay(data.periodEnd)
        && isText(data.noteText, 4000)
        && data.generatedAt is int
        && data.edited is bool;
    }

    function isMemoryItem(data, id) {
      return isRecord(data, id, ['text', 'source', 'deleted'])
        && isText(data.text, 280)
        && data.source in ['chat', 'settings']
        && data.deleted is bool;
    }

    function isSettings(data, id) {
      return id == 'companion'
        && isRecord(data, id,
          ['tone', 'memoryOn', 'proactiveOn', 'quietStart', 'quietEnd', 'morningCardDismissedOn'])
        && data.tone in ['gentle', 'direct', 'playful']
        && data.memoryOn is bool
        && data.proactiveOn is bool
        && isTime(data.quietStart)
        && isTime(data.quietEnd)
        && (data.morningCardDismissedOn == null || isDay(data.morningCardDismissedOn));
    }

    function isCounter(data) {
      return data.keys().hasOnly(['sequences', 'pushedAt'])
        && data.pushedAt == request.time
        && data.sequences.keys().hasOnly(['tasks', 'lists', 'reviews', 'memory', 'settings'])
        && isSequence(data.sequences, 'tasks')
        && isSequence(data.sequences, 'lists')
        && isSequence(data.sequences, 'reviews')
        && isSequence(data.sequences, 'memory')
        && isSequence(data.sequences, 'settings');
    }

    function isSequence(sequences, name) {
      return isCount(sequences[name])
        && (resource == null || sequences[name] >= resource.data.sequences[name]);
    }

    // `maxLength` counts graphemes, which rules cannot. The factor is MAX_CODE_UNITS_PER_GRAPHEME
    // in core/src/logic/textLength.ts.
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength * 16;
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,79}');
    }

    function isDay(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
    }

    function isTime(value) {
      return value.matches('[0-9]{2}:[0-9]{2}');
    }

    function isWallClock(value) {
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}');
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }
  }
}
