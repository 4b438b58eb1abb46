import { expect } from '@playwright/test';

import { INBOX_URL } from './settings';

type Mail = { subject: string; text: string; html: string; to: { address: string }[] };

/** Waits for the newest message to `address` whose subject matches `subjectPattern`. */
export async function waitForMail(address: string, subjectPattern = /./): Promise<Mail> {
  let mail: Mail | undefined;
  await expect(async () => {
    const inbox: Mail[] = await (await fetch(`${INBOX_URL}/email`)).json();
    mail = inbox.findLast(
      ({ to, subject }) => to[0].address === address && subjectPattern.test(subject),
    );
    expect(mail, `mail to ${address} with subject ${subjectPattern}`).toBeDefined();
  }).toPass({ timeout: 30_000 });
  return mail as Mail;
}

/** Waits for a message like `waitForMail`, and returns the address of its button. */
export async function waitForMailLink(address: string, subjectPattern: RegExp): Promise<string> {
  const { text } = await waitForMail(address, subjectPattern);
  return text.split(/\s/).find((word) => word.startsWith('http')) ?? '';
}
