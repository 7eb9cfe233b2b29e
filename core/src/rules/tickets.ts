export const POINTS_PER_TICKET = 100;

export function calculateTickets(donatedPoints: number): number {
  return Math.floor(donatedPoints / POINTS_PER_TICKET);
}

export function calculatePointsToNextTicket(donatedPoints: number): number {
  return POINTS_PER_TICKET - (donatedPoints % POINTS_PER_TICKET);
}
