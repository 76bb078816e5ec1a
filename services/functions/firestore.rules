rules_version = '2';

// A path with no rule is closed to every client: clinics, referralCodes and redeemAttempts too.
service cloud.firestore {
  match /databases/{database}/documents {
    match /clinicLinks/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // Only the Admin SDK can set the clinicId claim.
      function isStaffOf(link) {
        return request.auth != null && request.auth.token.clinicId == link.data.clinicId;
      }

      function getLink() {
        return get(/databases/$(database)/documents/clinicLinks/$(uid));
      }

      // The functions create and delete links.
      allow read: if isOwner() || isStaffOf(resource);
      allow update: if isOwner()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['active'])
        && request.resource.data.active is bool;

      match /daily/{date} {
        // An ID token outlives its deleted user by up to an hour, but the link does not.
        function isActiveOwner() {
          return isOwner() && getLink().data.active == true;
        }

        allow read: if isOwner() || isStaffOf(getLink());
        allow create, update: if isActiveOwner() && isDate(date) && isAggregate(request.resource.data);
        allow delete: if isActiveOwner();
      }
    }

    function isDate(text) {
      return text.matches('^20[0-9]{2}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])$');
    }

    function isAggregate(day) {
      return day.keys().hasOnly(['score', 'scoreType', 'adherencePct', 'metricMeans'])
        && (!day.keys().hasAny(['score', 'scoreType']) || hasValidScore(day))
        && isAbsentOrInRange(day, 'adherencePct', 0, 100)
        && areMetricMeans(day.get('metricMeans', {}));
    }

    // The lookup fails, and so refuses the write, for any other scoreType.
    function hasValidScore(day) {
      return day.score is int && day.score >= 0 && day.score <= {'HBI': 68, 'SCCAI': 19}[day.scoreType];
    }

    // The limits are METRIC_RANGES in lib/contracts/dailyAggregate.ts.
    function areMetricMeans(means) {
      return means is map
        && means.keys().hasOnly(
          ['hr', 'hrv', 'rhr', 'spo2', 'temp', 'sleepMin', 'steps', 'exerciseMin', 'activeKcal'])
        && isAbsentOrInRange(means, 'hr', 20, 300)
        && isAbsentOrInRange(means, 'hrv', 0, 500)
        && isAbsentOrInRange(means, 'rhr', 20, 300)
        && isAbsentOrInRange(means, 'spo2', 0, 100)
        && isAbsentOrInRange(means, 'temp', 20, 45)
        && isAbsentOrInRange(means, 'sleepMin', 0, 1500)
        && isAbsentOrInRange(means, 'steps', 0, 200000)
        && isAbsentOrInRange(means, 'exerciseMin', 0, 1500)
        && isAbsentOrInRange(means, 'activeKcal', 0, 20000);
    }

    function isAbsentOrInRange(fields, name, min, max) {
      let value = fields.get(name, min);
      return value is number && value >= min && value <= max;
    }
  }
}
