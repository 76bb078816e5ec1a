export const privacy = {
  title: "Privacy & Data",
  restore: "Restore",
  restoreHint: "From a file or a recovery copy",
  exportJson: "Export JSON",
  exportJsonHint: "Every record, for other tools",
  stored: {
    title: "Stored on this phone",
    heading: "No account, no cloud copy",
    text: "Check-ins, medicines, watch data, photos and reports are kept in Ebbline’s private storage. Android does not back them up or move them to a new phone.",
    deviceId: "Anonymous device ID",
  },
  outgoing: {
    title: "What can leave this phone",
    on: "On",
    off: "Off",
    paused: "Paused",
    files: {
      title: "Files you share",
      text: "Reports, backups and exports go only where you send them.",
    },
    clinic: {
      title: "Clinic sync",
      text: "Daily scores, dose percentages and watch averages, under the device ID. Never names, notes or photos.",
    },
    wallet: {
      title: "Google Wallet",
      text: "The wording and language of the restroom card, if you add it.",
    },
    crashes: {
      title: "Crash reports",
      text: "The kind of error and where in the app it happened. Never anything you entered.",
    },
  },
  policy: {
    title: "Privacy policy",
    summary: "Your records stay on your phone",
    summary_caregiver: "The records stay on your phone",
    introduction:
      "Ebbline has no account, no advertising and no analytics. Nothing is sold. Health data leaves the phone only by your choice.",
    storage: {
      title: "What is stored",
      text: "The profile, check-ins, stool log, medicines and doses, watch data, lab reports, appointments, photos and reports. They are in the app’s private storage, protected by the phone’s screen lock and encryption. Ebbline adds no encryption of its own. It also keeps private recovery copies there, made at most once a day.",
    },
    healthConnect: {
      title: "Health Connect",
      text: "With your permission, Ebbline reads heart rate, resting heart rate, heart rate variability, blood oxygen, body and skin temperature, sleep, steps, exercise and active calories, including past days and in the background. It keeps one value a day for each, to draw trends, show changes from the usual and fill reports. It never writes to Health Connect. You can withdraw each permission there at any time.",
    },
    clinic: {
      title: "Clinic sync",
      text: "Off until you enter a clinic’s referral code and agree. Each day’s score, dose percentage and watch averages are then sent, encrypted, to a server on Google Firebase, where that clinic can read them. The clinic knows whom it gave the code to. Names, notes, medicines and photos are never sent. Unlinking removes the data from the server.",
    },
    wallet: {
      title: "Google Wallet",
      text: "Adding the restroom card sends its language and wording to Google, and creates an anonymous ID on Ebbline’s server. The pass has no name or diagnosis.",
    },
    crashes: {
      title: "Crash reports",
      text: "When they are on, an error sends its kind, time and position in the code, and the app’s version, to Sentry. It carries no message, ID or anything you entered. Like any server, Sentry sees the internet address it came from.",
    },
    files: {
      title: "Files you share",
      text: "Reports, backups and exports are not encrypted. Once one is saved or sent, Ebbline can’t protect or delete it.",
    },
    deletion: {
      title: "Deleting",
      text: "Delete All Data, in Privacy & Data, removes everything from the phone and from the server. Uninstalling removes only what is on the phone, so delete first if you used clinic sync.",
    },
  },
  deletion: {
    title: "Delete All Data",
    hint: "From this phone and from clinic sync",
    heading: "This can’t be undone",
    introduction: "Ebbline starts over, as if newly installed.",
    removedTitle: "What is deleted",
    removed: {
      records: "The profile, check-ins, medicines, doses and watch data",
      files: "Lab reports, appointments, photos, reports and recovery copies",
      reminders: "All reminders, and the link to the watch",
      remote: "This phone’s clinic link, and the days that the clinic received from it",
    },
    remainingTitle: "What Ebbline can’t delete",
    remaining: {
      files: "Backups and reports that you saved or sent",
      others: "Data and permissions in Health Connect, and a card in Google Wallet",
    },
    backUpFirst: "Back up first",
    keyword: "DELETE",
    label: "Type {{keyword}} to confirm",
    mismatch: "Type the word {{keyword}} to continue.",
    action: "Delete everything",
    failed: "Nothing was deleted, because the phone’s storage did not respond. Try again.",
    done: "All data deleted",
  },
  notices: {
    snapshot: {
      title: "Earlier records were found",
      message:
        "This phone has a recovery copy from {{date}}. Restore it to carry on where you left off.",
      action: "Review and restore",
    },
    localDeletion: {
      title: "Deletion is not finished",
      message: "The records are gone. Some files are still being removed from this phone.",
    },
    remoteDeletion: {
      title: "Deleted from this phone",
      message:
        "Deleting the data on the server is queued. It finishes by itself once Ebbline can connect, so keep the app installed until this message is gone.",
    },
    orphanedLink: {
      title: "The clinic may still have data",
      message:
        "Delete All Data cleared this phone. But the server no longer recognizes it, so the days sent to the clinic could not be erased. Ask the clinic to remove the link with code {{code}}.",
      action: "I’ve noted the code",
    },
  },
  storageProblem: {
    unreadable: {
      title: "Ebbline can’t open its data",
      message:
        "Nothing has been changed or deleted. Try again, and restart the phone if it keeps happening.",
    },
    newerVersion: {
      title: "Ebbline needs an update",
      message:
        "The data on this phone was saved by a newer version. Update the app to open it. Nothing has been changed or deleted.",
    },
    stillFailing: "The data still can’t be opened.",
    otherOptions: "If that does not help",
    resetProfile: "Set up the profile again",
    resetProfileHint: "Keeps check-ins, medicines and all other records",
    resetProfileTitle: "Set up the profile again?",
    resetProfileMessage:
      "You choose the condition again, and enter the name and care team number again. All other records stay.",
    deleteHint: "Start over with an empty app",
  },
} as const;
