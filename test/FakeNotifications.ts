import type { Notifications } from "@/lib/ports/Notifications";

export class FakeNotifications implements Notifications {}
