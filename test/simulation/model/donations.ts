import {addPoints, getBalance, makeIdempotent, refuseUnless} from './ledger';

function isRecipientOpen(city, schoolId) {
  return schoolId === null || city.content.get(schoolId).isActive;
}

/** Returns the tickets issued. */
function recordDonation(city, account, donation) {
  const tickets = Math.floor(donation.points / 100);
  addPoints(account, donation.fiscalYear, 'donation', -donation.points);
  account.tickets += tickets;
  city.donations.push(donation);
  return tickets;
}

export const donatePoints = makeIdempotent(
  ({city, account, fiscalYear, body: {schoolId, points}}) => {
    const balance = getBalance(account, fiscalYear) - points;
    refuseUnless(isRecipientOpen(city, schoolId), 'the school is inactive');
    refuseUnless(balance >= 0, 'the donation exceeds the balance');
    return {
      balance,
      ticketsIssued: recordDonation(city, account, {
        fiscalYear,
        schoolId,
        points,
      }),
    };
  },
);

/** Donates or expires what is left of every year before `currentYear`. */
export function clearPastYears(city, account, currentYear) {
  for (const fiscalYear of Object.keys(account.pointsByYear).map(Number)) {
    const points = getBalance(account, fiscalYear);
    if (fiscalYear >= currentYear || points === 0) {
      continue;
    }
    if (account.standingDonation) {
      const chosenId = account.standingDonation.schoolId;
      const schoolId = isRecipientOpen(city, chosenId) ? chosenId : null;
      recordDonation(city, account, {fiscalYear, schoolId, points});
    } else {
      addPoints(account, fiscalYear, 'expiry', -points);
    }
  }
}

export function runExpiryJob(city, currentYear) {
  for (const account of city.accounts.values()) {
    clearPastYears(city, account, currentYear);
  }
  city.lastClearedYear = currentYear - 1;
}

/** A change made after midnight never affects the year that has ended. */
function replaceStandingDonation({city, account, fiscalYear}, setting) {
  clearPastYears(city, account, fiscalYear);
  account.standingDonation = setting;
  return {isEnabled: setting !== null};
}

export function enableStandingDonation(request) {
  refuseUnless(
    isRecipientOpen(request.city, request.body.schoolId),
    'the school is inactive',
  );
  return replaceStandingDonation(request, request.body);
}

export function disableStandingDonation(request) {
  return replaceStandingDonation(request, null);
}

/** The year's donations, as they would be if it ended and the expiry job ran now. */
export function listFinalDonations(city, fiscalYear) {
  const projection = {content: city.content, donations: [...city.donations]};
  for (const {
    pointsByYear,
    standingDonation,
    tickets,
  } of city.accounts.values()) {
    clearPastYears(
      projection,
      structuredClone({pointsByYear, standingDonation, tickets}),
      fiscalYear + 1,
    );
  }
  return projection.donations.filter(
    donation => donation.fiscalYear === fiscalYear,
  );
}
