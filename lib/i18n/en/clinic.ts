export const clinic = {
  title: "Clinic sync",
  consent: {
    title: "Share a daily summary with your clinic",
    title_caregiver: "Share a daily summary with their clinic",
    message:
      "You need a referral code from the clinic. Sharing starts on the day you link, and you can pause or unlink at any time.",
    agree: "Agree and enter code",
  },
  notMonitored: {
    title: "The clinic may not be watching",
    message: "Nobody is alerted by these numbers. If you feel worse, contact your care team.",
    message_caregiver:
      "Nobody is alerted by these numbers. If they feel worse, contact their care team.",
  },
  shared: {
    title: "What is sent for each day",
    score: { title: "Symptom score", detail: "The check-in’s total, and which scale it uses" },
    adherence: { title: "Doses taken", detail: "One percentage for all medicines together" },
    metrics: {
      title: "Watch data, if linked",
      detail:
        "One value each for heart rate, resting heart rate, HRV, blood oxygen, body temperature, sleep, steps, exercise and active calories",
    },
    identity: {
      title: "An anonymous device ID",
      detail: "With the referral code, which tells the clinic that the numbers are yours",
      detail_caregiver: "With the referral code, which tells the clinic whose numbers they are",
    },
  },
  neverShared: {
    title: "Never sent",
    detail: "Names, notes, photos, individual answers, medicine names and lab reports",
  },
  code: {
    title: "Referral code",
    label: "Code from the clinic",
    hint: "8 letters and numbers. Capitals, spaces and hyphens don’t matter.",
    help: "Each code links one phone, once. If you don’t have one, ask the clinic whether it uses Ebbline.",
    submit: "Link clinic",
    linked: "Linked to {{clinicName}}",
    phoneLinked: "This phone is already linked to {{clinicName}}. Unlink it to use another code.",
    malformed: "Invalid code. A referral code has exactly 8 letters and numbers.",
    invalid: "Invalid code. Check each character against the one the clinic gave you.",
    expired: "This code has expired. Ask the clinic for a new one.",
    alreadyLinked: "This code has already been used to link a phone. Ask the clinic for a new one.",
    rateLimited_one: "Too many attempts. Try again in {{count}} minute.",
    rateLimited_other: "Too many attempts. Try again in {{count}} minutes.",
    offline: "You’re offline, so the code could not be checked. Connect, then try again.",
    failed:
      "The clinic service didn’t answer. Check your connection, then try the same code again.",
    deletionPending:
      "Ebbline is still erasing earlier data from its server. Connect to the internet, then try again.",
  },
  linkedSince: "Linked since {{date}}",
  lastSync: "Last sync",
  notSyncedYet: "Not yet",
  daysWaiting: "Days waiting",
  status: {
    upToDate: { label: "Up to date", message: "New entries are sent as you save them." },
    sending: { label: "Sending", message: "The waiting days are on their way." },
    paused: { label: "Paused", message: "Nothing is sent. The clinic still sees the days it has." },
    offline: { label: "Offline", message: "The waiting days will be sent once you’re connected." },
    retrying: {
      label: "Not sent yet",
      message:
        "The last attempt didn’t get through. Nothing is lost, and Ebbline will keep trying.",
    },
  },
  toggle: {
    title: "Send daily summaries",
    hint: "Paused days are sent when you resume",
  },
  unlink: {
    action: "Unlink clinic",
    title: "Unlink {{clinicName}}?",
    message:
      "The days already sent are erased from the clinic’s portal. Everything on this phone stays. To link again, you will need a new code.",
    confirm: "Unlink",
  },
  unlinking: {
    progress: "Unlinking…",
    title: "Sharing has stopped",
    offline: "The days already sent to {{clinicName}} will be erased once you’re connected.",
    failed:
      "The days already sent to {{clinicName}} could not be erased yet. Ebbline will keep trying.",
  },
  lost: {
    title: "This link has ended",
    message:
      "This phone is no longer linked to {{clinicName}}, so nothing is being sent. Ask the clinic for a new code, or to erase any days it still has under code {{code}}.",
    action: "Remove link",
  },
  unavailable: {
    title: "Clinic sync is unavailable",
    message: "This version of Ebbline has no clinic service. You can still share a PDF report.",
    action: "Create a report",
  },
  unreadable: "Clinic sync has stopped, because its saved settings can’t be read.",
} as const;
