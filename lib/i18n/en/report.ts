export const report = {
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
