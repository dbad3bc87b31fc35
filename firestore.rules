rules_version = '2';

// Whatever is not allowed here is denied, so server-only collections are not listed.
service cloud.firestore {
  match /databases/{database}/documents {
    function isHolderOf(profile) {
      return request.auth != null && profile.authId == request.auth.uid;
    }

    function isOpenTo(profile) {
      return isHolderOf(profile) && !profile.closing;
    }

    function owns(profileId) {
      return request.auth != null
        && isOpenTo(get(/databases/$(database)/documents/profiles/$(profileId)).data);
    }

    function ownsStored() {
      return owns(resource.data.profileId);
    }

    function changed() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // A whole document of the caller's, with exactly these fields, in a format that has existed.
    function isOwnDocument(id, fields, newestVersion) {
      let data = request.resource.data;
      return data.keys().toSet() == fields.concat(['id', 'profileId', 'version']).toSet()
        && data.id == id
        && data.version is int && isBetween(data.version, 1, newestVersion)
        && (resource == null || resource.data.profileId == data.profileId)
        && isId(data.profileId)
        && owns(data.profileId);
    }

    function isBetween(value, least, most) {
      return value is number && value >= least && value <= most;
    }

    // Counts code points, as the schemas do. size() would count an emoji as two.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isList(value, least, most) {
      return value is list && isBetween(value.size(), least, most);
    }

    function isId(value) {
      return value is string
        && value.matches('[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}');
    }

    // Raises an error, which denies the request, for a date that is not in the calendar.
    function parseDate(value) {
      let parts = value.split('-');
      return timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
    }

    function isDate(value) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && parseDate(value) is timestamp;
    }

    match /profiles/{id} {
      function isCity(city) {
        return city is map
          && city.keys().toSet() == ['name', 'lat', 'lon'].toSet()
          && isText(city.name, 1, 120)
          && isBetween(city.lat, -90, 90)
          && isBetween(city.lon, -180, 180);
      }

      function hasPreferences(data) {
        return data.theme in ['system', 'light', 'dark']
          && data.units in ['cm', 'in']
          && (data.city == null || isCity(data.city));
      }

      allow get: if isHolderOf(resource.data);
      allow update: if isOpenTo(resource.data)
        && changed().hasOnly(['theme', 'units', 'city'])
        && hasPreferences(request.resource.data);
    }

    match /measurements/{profileId} {
      function measures() {
        return ['shouldersCm', 'chestCm', 'waistCm', 'hipsCm', 'legCm'];
      }

      function isErrorRanges(ranges) {
        return ranges is map
          && ranges.keys().hasOnly(measures())
          && isBetween(ranges.get('shouldersCm', 0), 0, 100)
          && isBetween(ranges.get('chestCm', 0), 0, 100)
          && isBetween(ranges.get('waistCm', 0), 0, 100)
          && isBetween(ranges.get('hipsCm', 0), 0, 100)
          && isBetween(ranges.get('legCm', 0), 0, 100);
      }

      function isMeasurements(data) {
        return data.profileId == profileId
          && isBetween(data.shouldersCm, 20, 200)
          && isBetween(data.chestCm, 20, 200)
          && isBetween(data.waistCm, 20, 200)
          && isBetween(data.hipsCm, 20, 200)
          && isBetween(data.legCm, 40, 130)
          && (data.heightCm == null || data.heightCm is int && isBetween(data.heightCm, 100, 250))
          && data.source in ['estimated', 'edited']
          && isErrorRanges(data.errorCm)
          && data.updatedAt == request.time;
      }

      allow get, delete: if owns(profileId);
      allow create, update: if isMeasurements(request.resource.data)
        && isOwnDocument(profileId, measures().concat(['heightCm', 'source', 'errorCm', 'updatedAt']), 1);
    }

    match /garments/{id} {
      function subtypes() {
        return {
          'top': ['tee', 'longSleeve', 'shirt', 'polo', 'sleeveless', 'jumper', 'cardigan', 'hoodie'],
          'bottom': ['trousers', 'jeans', 'leggings', 'shorts', 'skirt'],
          'dress': ['midiDress', 'miniDress', 'maxiDress'],
          'jacket': ['jacket', 'blazer', 'puffer', 'coat', 'gilet'],
          'shoes': ['shoes', 'trainers', 'boots', 'heels', 'sandals'],
          'accessory': ['bag', 'hat', 'glasses', 'necklace', 'tie', 'belt', 'scarf']
        };
      }

      function hasColourOrNone(colours, index) {
        return colours.size() <= index || colours[index].matches('#[0-9a-fA-F]{6}');
      }

      // Rules cannot loop, so the entries of occasions and sizeChart are checked as they are read.
      function hasDetails(data) {
        return isText(data.name, 1, 120)
          && data.subtype in subtypes().get(data.category, [])
          && isText(data.material, 0, 120)
          && data.materialConfirmed is bool
          && isList(data.colours, 0, 3)
          && hasColourOrNone(data.colours, 0)
          && hasColourOrNone(data.colours, 1)
          && hasColourOrNone(data.colours, 2)
          && isList(data.seasons, 0, 4)
          && data.seasons.hasOnly(['spring', 'summer', 'autumn', 'winter'])
          && isList(data.occasions, 0, 20)
          && (data.brand == null || isText(data.brand, 0, 120))
          && isList(data.sizeChart, 0, 40)
          && data.chartKind in ['garment', 'flat', 'body'];
      }

      function isMarkedBought(data) {
        return resource.data.status in ['wishlist', 'bought', 'returned']
          && data.status == 'bought'
          && (data.boughtSize == null || isText(data.boughtSize, 1, 24));
      }

      allow read: if ownsStored();
      allow update: if ownsStored()
        && changed().hasOnly([
          'name', 'category', 'subtype', 'material', 'materialConfirmed', 'colours', 'seasons',
          'occasions', 'brand', 'sizeChart', 'chartKind', 'status', 'boughtSize', 'updatedAt'
        ])
        && hasDetails(request.resource.data)
        && (!changed().hasAny(['status', 'boughtSize']) || isMarkedBought(request.resource.data))
        && request.resource.data.updatedAt == request.time;
    }

    match /garmentDeletions/{id} {
      allow read: if ownsStored();
    }

    match /tryOns/{id} {
      allow read: if ownsStored();
      allow update: if ownsStored()
        && changed().hasOnly(['status'])
        && resource.data.status in ['done', 'kept']
        && request.resource.data.status in ['kept', 'discarded'];
    }

    match /outfits/{id} {
      function isOutfit(data) {
        return isId(id)
          && isText(data.name, 1, 120)
          && isList(data.itemIds, 1, 7)
          && data.source in ['manual', 'stylist']
          && data.createdAt is int && data.createdAt >= 0;
      }

      allow read, delete: if ownsStored();
      allow create, update: if isOutfit(request.resource.data)
        && isOwnDocument(id, ['name', 'itemIds', 'source', 'createdAt'], 1);
    }

    match /planEntries/{id} {
      // Rules know no time zones, so a day counts from when it begins in the earliest.
      function hasBegun(date) {
        return parseDate(date) <= request.time + duration.value(14, 'h');
      }

      function isPlanEntry(data) {
        return isDate(data.date)
          && id == data.profileId + '_' + data.date
          && (data.outfitId == null || isId(data.outfitId))
          && isList(data.wornItemIds, 0, 7)
          && data.worn == (data.wornItemIds.size() > 0)
          && (!data.worn || hasBegun(data.date));
      }

      allow read, delete: if ownsStored();
      allow create, update: if isPlanEntry(request.resource.data)
        && isOwnDocument(id, ['date', 'outfitId', 'worn', 'wornItemIds'], 1);
    }

    match /batches/{id} {
      allow read: if ownsStored();
    }

    match /scanJobs/{id} {
      allow read: if ownsStored();
    }

    match /stylistMessages/{id} {
      allow read: if ownsStored();
    }

    match /brandFits/{id} {
      allow read: if ownsStored();
    }

    match /creditLedger/{id} {
      allow read: if ownsStored();
    }
  }
}
