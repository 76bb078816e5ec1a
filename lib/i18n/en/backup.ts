export const backup = {
  kilobytes: "{{value}} KB",
  megabytes: "{{value}} MB",
  unencrypted:
    "The file is not encrypted. Anyone who has it can read it, so keep it somewhere private.",
  contents: {
    title: "In this file",
    checkIns: "Check-ins",
    stoolEntries: "Stool log entries",
    medications: "Medicines",
    doseEvents: "Recorded doses",
    healthSamples: "Watch readings",
    labReports: "Lab reports",
    appointments: "Appointments",
    attachments: "Photos and PDFs",
  },
  incomplete: {
    title: "This file is incomplete",
    message: "It lacks data that could not be read when it was made: {{names}}.",
    more: "{{count}} more",
  },
  status: {
    none: "No backup yet",
    today: "Backed up today",
    daysAgo_one: "Backed up yesterday",
    daysAgo_other: "Backed up {{count}} days ago",
    date: "Last backup: {{date}}",
    onlyCopy: "This phone holds the only copy",
    explanation:
      "A backup is one file with every record, photo and report. It is not encrypted, so keep it somewhere private, away from this phone.",
    action: "Back up now",
  },
  export: {
    backup: {
      title: "Backup",
      preparing: "Preparing your backup",
      ready: "Your backup is ready to save",
      hint: "Keep it away from this phone, such as in your cloud storage or on a computer.",
      saved: "Backup saved",
    },
    json: {
      title: "Export JSON",
      preparing: "Preparing your export",
      ready: "Your export is ready to save",
      hint: "It has the records as text, with no photos or PDFs.",
      saved: "Export saved",
    },
    keepOpen: "Keep Ebbline open. Years of records and photos can take a few minutes.",
    share: "Share or send",
    shareQuestion: {
      title: "Did you send the backup?",
      message: "Ebbline can’t tell whether the other app saved or sent it.",
      confirm: "Yes, it’s sent",
      cancel: "Not yet",
    },
    save: "Save to a folder",
    missingAttachments_one: "{{count}} photo or PDF is no longer on this phone, so it is left out.",
    missingAttachments_other:
      "{{count}} photos or PDFs are no longer on this phone, so they are left out.",
    failedTitle: "The file could not be made",
    failed: "Check that your phone has free space, then try again. The records are unchanged.",
    tooLarge:
      "It would be over a limit for restoring: {{jsonLimit}} MB of records, {{archiveLimit}} GB in all, or {{entryLimit}} files. Delete photos or reports that you no longer need, then try again.",
    deliveryFailed: "The file could not be saved there. Try another place.",
    alreadyExists: "That folder already has a file with this name. Choose another folder.",
    fileMissing: "The file is no longer on this phone. Go back and make it again.",
  },
  restore: {
    title: "Restore",
    heading: "Bring the records back",
    introduction:
      "Choose an Ebbline backup (.zip) or export (.json). You will see what it holds before anything changes.",
    chooseFile: "Choose a file",
    chooseAnother: "Choose another file",
    reading: "Reading the file…",
    restoring: "Restoring the records",
    restoringHint: "If this is interrupted, the data on this phone stays as it was.",
    action: "Restore",
    replaceAction: "Replace and restore",
    done: "Restore complete",
    sources: {
      backup: "Backup from {{date}}",
      json: "Export from {{date}}",
      snapshot: "Recovery copy from {{date}}",
    },
    checkInRange: "Check-ins: {{range}}",
    snapshots: {
      title: "On this phone",
      hint: "Ebbline keeps a private copy of the records in case its storage fails. It does not replace a backup, because it is lost with the phone.",
      recordCount_one: "{{value}} record",
      recordCount_other: "{{value}} records",
      partial: "{{records}} · incomplete",
    },
    notes: {
      replaces: "This replaces everything now in Ebbline on this phone. Nothing is merged.",
      newerEntries:
        "This phone has later entries than this file, up to {{date}}. They will be lost.",
      missingAttachments_one:
        "{{count}} photo or PDF is neither in this file nor on this phone. Its record is restored without it.",
      missingAttachments_other:
        "{{count}} photos or PDFs are neither in this file nor on this phone. Their records are restored without them.",
      reminders: "Reminders are set again from the restored medicines and appointments.",
      wearable: "Link the watch again in Settings to see its readings.",
      clinicPaused: "Sync with {{clinicName}} is paused until you turn it on again.",
      clinicUnlinked:
        "A clinic link is not restored. Ask for a new code, and pause sync on any old phone.",
      plan: "Premium is not in the file. On a new phone, restore the purchase in Your plan.",
    },
    confirm: {
      title: "Replace the data on this phone?",
      message: "Everything in Ebbline is replaced by what this file holds. This can’t be undone.",
      action: "Replace",
    },
    errorTitle: "Nothing was restored",
    errors: {
      foreign: "This is not an Ebbline backup or export. Look for a file named Ebbline-backup.",
      damaged:
        "This file is cut off or damaged, as after a stopped download or an edit. Get a fresh copy of the original.",
      encoding:
        "This file was saved again in another text encoding. Use the original, or save it as UTF-8.",
      newerVersion:
        "This file was made by a newer version of Ebbline. Update the app, then try again.",
      invalidRecord:
        "This file has a missing, repeated or invalid value at “{{detail}}”. Use a copy that has not been edited.",
      unsupportedArchive:
        "This zip has a password, or was packed again in a way that Ebbline can’t open. Use the original backup.",
      jsonTooLarge:
        "This file is too large to be an Ebbline export. The limit for records is {{jsonLimit}} MB.",
      archiveTooLarge: "This file is too large. The limit for a backup is {{archiveLimit}} GB.",
      tooManyEntries: "This zip holds too many files. The limit is {{entryLimit}}.",
      valueTooLarge: "One list or month in this file is over the limit of 1.9 MB.",
      unexpected:
        "The file could not be read or stored. Check that it is downloaded and that your phone has free space, then try again.",
    },
  },
} as const;
