// Conditions of the simulated phone. The panel writes them to localStorage, and the stand-ins read them.
export const SIMULATED_CONDITIONS = {
  cameraDenied: 'Camera permission denied',
  biometricsEnrolled: 'Fingerprint enrolled',
  whatsAppMissing: 'WhatsApp not installed',
} as const;

export type SimulatedCondition = keyof typeof SIMULATED_CONDITIONS;

/** A `CustomEvent` on the app's window, whose `detail` is the new lifecycle state. */
export const LIFECYCLE_EVENT_NAME = 'preview:lifecycle';

export function isSimulated(condition: SimulatedCondition): boolean {
  return localStorage.getItem(condition) === 'true';
}

export function setSimulated(condition: SimulatedCondition, isActive: boolean): void {
  localStorage.setItem(condition, String(isActive));
}
