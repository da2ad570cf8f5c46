/** A time as GitHub writes it: `2027-01-06T07:00:00Z`. These sort as text. */
export type Time = string;

export const timeOf = (when: string | number | Date): Time =>
  `${new Date(when).toISOString().slice(0, 19)}Z`;

const SECONDS_IN = {s: 1, m: 60, h: 3600, d: 86_400};
export type Duration = `${number}${keyof typeof SECONDS_IN}`;

/** The host's clock. It follows real time unless it is frozen or moved. */
export class Clock {
  /** The time that it follows. A simulation puts its own here. */
  source = (): number => Date.now();
  private offset = 0;
  private frozenAt: number | null = null;

  ms(): number {
    return (this.frozenAt ?? this.source()) + this.offset;
  }

  now(): Time {
    return timeOf(this.ms());
  }

  ago(span: Duration): Time {
    const unit = SECONDS_IN[span.slice(-1) as keyof typeof SECONDS_IN];
    return timeOf(this.ms() - parseFloat(span) * unit * 1000);
  }

  advance(seconds: number): void {
    this.offset += seconds * 1000;
  }

  set(when: string | number | Date): void {
    this.offset += new Date(when).getTime() - this.ms();
  }

  freeze(when: string | number | Date = this.now()): void {
    this.frozenAt = this.source();
    this.set(when);
  }
}
