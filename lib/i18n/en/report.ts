import { reportPdf } from "./reportPdf";

export const report = {
  pdf: reportPdf,
  builder: {
    title: "Create a report",
    period: "Period",
    presets: {
      lastVisit: "Since last visit",
      week: "7 days",
      month: "30 days",
      quarter: "90 days",
      year: "12 months",
      custom: "Custom",
    },
    startDate: "From",
    endDate: "To",
    rangeProblems: {
      reversed: "The first day must be on or before the last day.",
      future: "The last day can’t be in the future.",
      tooLong: "A report covers up to {{count}} years. Choose a later first day.",
    },
    emptyTitle: "Nothing was logged in this period",
    emptyMessage: "The report would have no scores. Choose a longer period, or check in first.",
    warningDays_one: "Includes {{count}} day with a warning sign.",
    warningDays_other: "Includes {{count}} days with warning signs.",
    sectionsTitle: "Also include",
    create: "Create PDF",
    progress: { collecting: "Collecting entries…", printing: "Laying out the pages…" },
    errors: {
      unreadable:
        "Some entries that this report needs can’t be read, so it was not created. Try another period, or fewer sections.",
      failed:
        "The PDF could not be created, and no free report was used. Check your phone’s free space.",
    },
  },
  sections: {
    questions: { title: "Your questions", hint: "Saved for the next appointment" },
    symptoms: { title: "Symptom charts", hint: "Stools, pain, urgency, blood and energy" },
    customSymptoms: { title: "Custom symptoms", hint: "A chart for each one" },
    medications: { title: "Medicines", hint: "Doses, changes and steroid days" },
    adherence: { title: "Adherence", hint: "Doses taken, skipped and missed" },
    betweenDoses: { title: "Between Doses", hint: "Scores across the dose cycle" },
    wearables: { title: "Watch data", hint: "Heart rate, sleep and activity" },
    labs: { title: "Lab results", hint: "The values you typed in" },
    dailyLog: { title: "Daily table", hint: "Every check-in, one row a day" },
    notes: { title: "Check-in notes", hint: "Printed exactly as you wrote them" },
  },
  ready: {
    title: "Report",
    heading: "Your report is ready",
    heading_caregiver: "The report is ready",
    message: "{{range}}\nIt stays in Records to share again.",
    inBackground: "The report is ready. It is under Reports, in Records.",
    open: "Open PDF",
    createAnother: "Create another report",
  },
  actions: { open: "Open", share: "Share", email: "Email", save: "Save a copy" },
  actionHints: {
    open: "Read it or print it",
    share: "Send it with another app",
    email: "Send it ahead of the visit",
    save: "Keep it in a folder you choose",
  },
  email: {
    subject: "Symptom report, {{range}}",
    body: "Hello,\n\nMy symptom report for {{range}} is attached.\n",
    body_caregiver:
      "Hello,\n\nThe symptom report for the person I care for, covering {{range}}, is attached.\n",
  },
  file: {
    saved: "A copy was saved to that folder.",
    alreadyExists: "That folder already has a file with this name, so nothing was changed.",
    noViewer: "No app on this phone opens PDFs. You can still share or email the report.",
    noMailApp: "No email app is set up on this phone. You can share the report instead.",
    fileMissing: "This PDF is no longer on this phone. You can create the report again.",
    failed: "That didn’t work. The report is still here, so you can try again.",
  },
  past: {
    created: "PDF · created {{date}}, {{time}}",
    moreActions: "Share or delete the report for {{range}}",
    delete: "Delete report",
    deleteTitle: "Delete this report?",
    deleteMessage: "The PDF is removed from this phone. The entries it was made from stay.",
    deleteCounted:
      "The PDF is removed from this phone. The entries it was made from stay, and it still counts as one of this year’s free reports.",
    deleted: "Report deleted",
    deleteFailed: "The report could not be deleted. Try again.",
  },
} as const;
