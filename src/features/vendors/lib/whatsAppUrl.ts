/** Returns the link that opens a chat with `phoneNumber` (E.164). WhatsApp takes the digits without the plus sign. */
export function buildWhatsAppUrl(phoneNumber: string): string {
  return `whatsapp://send?phone=${phoneNumber.replace('+', '')}`;
}
