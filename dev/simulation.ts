// Conditions of the simulated phone. The panel writes them to localStorage, and the stand-ins read them.
export const SIMULATED_CONDITIONS = {
  cameraDenied: 'Camera permission denied',
  biometricsEnrolled: 'Fingerprint enrolled',
  whatsAppMissing: 'WhatsApp not installed',
  secureStoreReset: 'Secure storage reset',
  storageFull: 'Storage full',
  exportsStall: 'PDFs and saved backups stall',
  readsStall: 'Reading records stalls',
  readsFail: 'Reading records fails',
  openFails: 'Database does not open',
  databaseNewer: 'Database from a newer version',
  renderFails: 'Crash at start-up',
} as const;

export type SimulatedCondition = keyof typeof SIMULATED_CONDITIONS;

/** A `CustomEvent` on the app's window, whose `detail` is the new lifecycle state. */
export const LIFECYCLE_EVENT_NAME = 'preview:lifecycle';

const POLL_INTERVAL_MS = 100;

export function isSimulated(condition: SimulatedCondition): boolean {
  return localStorage.getItem(condition) === 'true';
}

export function setSimulated(condition: SimulatedCondition, isActive: boolean): void {
  localStorage.setItem(condition, String(isActive));
}

export function failIfSimulated(condition: SimulatedCondition): void {
  if (isSimulated(condition)) throw new Error(`simulated failure, condition=${condition}`);
}

export async function waitWhileSimulated(condition: SimulatedCondition): Promise<void> {
  while (isSimulated(condition)) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}
