import { isRtl } from '@/services/i18n';
import { isolateOppositeScript } from '@/utils/script';

/** Keeps users' text from reordering the text around it. `t` does this for its own parameters. */
export function isolateText(text: string): string {
  return isolateOppositeScript(text, isRtl());
}

/** Keeps the digit and sign order of a number, phone number or code inside Arabic text. */
export function isolateLtr(text: string): string {
  return isRtl() ? `\u2066${text}\u2069` : text;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}

export function joinList(items: string[]): string {
  return items.map(isolateText).join(isRtl() ? '، ' : ', ');
}
