export const billing = {
  quota: {
    premium: "Unlimited reports",
    trial_one: "Unlimited reports for {{count}} more day",
    trial_other: "Unlimited reports for {{count}} more days",
    free_one: "{{count}} free report left",
    free_other: "{{count}} free reports left",
    exhausted: "Next free report on {{date}}",
  },
} as const;
