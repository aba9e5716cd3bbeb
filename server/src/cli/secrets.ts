import { newSecrets } from '../keys.ts';

export function printSecrets(): void {
  for (const [name, secrets] of Object.entries(newSecrets())) {
    console.log(`${name.toUpperCase()}_SECRETS=${secrets.join(',')}`);
  }
}
