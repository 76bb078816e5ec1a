import type { ActionDialog, Dialogs } from "@/lib/ports/Dialogs";

/** Answers each dialog with the next queued answer, and cancels it when there is none. */
export class FakeDialogs implements Dialogs {
  readonly shownDialogs: ActionDialog<string>[] = [];
  private readonly answers: string[] = [];

  /** Each answer is the label of an action, a date or a time. */
  queueAnswers(...answers: string[]): void {
    this.answers.push(...answers);
  }

  async chooseAction<Id extends string>(dialog: ActionDialog<Id>): Promise<Id | null> {
    this.shownDialogs.push(dialog);
    const label = this.answers.shift();
    if (label === undefined) return null;
    const action = dialog.actions.find((candidate) => candidate.label === label);
    if (!action) throw new Error(`Dialog title="${dialog.title}" has no action label="${label}"`);
    return action.id;
  }

  async pickDate(): Promise<string | null> {
    return this.answers.shift() ?? null;
  }

  async pickTime(): Promise<string | null> {
    return this.answers.shift() ?? null;
  }
}
