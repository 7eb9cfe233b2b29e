/** Shows a mobile number as it is written in Japan: `+819012345678` becomes `090-1234-5678`. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+81(\d{2})(\d{4})(\d{4})$/, '0$1-$2-$3');
}
