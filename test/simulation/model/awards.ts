import {awardOnce, refuseUnless} from './ledger';
import {isValidArrival} from './positions';

function getRunningEvent({city, nowMs}, eventId) {
  const event = city.content.get(eventId);
  refuseUnless(
    event.startsAt <= nowMs && nowMs < event.endsAt,
    'the event is not running',
  );
  return event;
}

function awardEvent(request, event) {
  return awardOnce(request, 'event', event.id, event.points);
}

export function joinByCheckIn(request) {
  const event = getRunningEvent(request, request.params.id);
  refuseUnless(isValidArrival(request.body, event), 'the fix does not count');
  return {pointsAwarded: awardEvent(request, event)};
}

export function joinByCode(request) {
  const event = getRunningEvent(request, request.params.id);
  refuseUnless(request.body.code === event.joinCode, 'the code is wrong');
  return {pointsAwarded: awardEvent(request, event)};
}

export function stampSpot(request) {
  const {city, account, fiscalYear, params, body} = request;
  const spot = city.content.get(params.id);
  const rally = getRunningEvent(request, spot.eventId);
  refuseUnless(isValidArrival(body, spot), 'the fix does not count');

  account.stampedSpotIds.add(spot.id);
  const isRallyComplete = rally.spots.every(({id}) =>
    account.stampedSpotIds.has(id),
  );
  return {
    spotPointsAwarded: awardOnce(
      request,
      'stamp',
      `${spot.id} ${fiscalYear}`,
      spot.points,
    ),
    rallyPointsAwarded: isRallyComplete ? awardEvent(request, rally) : 0,
  };
}

function getPublishedSurvey({city, params, nowMs}) {
  const survey = city.content.get(params.id);
  refuseUnless(survey.publishAt <= nowMs, 'the survey is not published');
  return survey;
}

export function readSurvey(request) {
  return {id: getPublishedSurvey(request).id};
}

/** Every simulated walker gives the same answers, so a second submission is a repeat. */
export function answerSurvey(request) {
  const survey = getPublishedSurvey(request);
  if (request.account.awardKeys.has(survey.id)) {
    return {};
  }
  refuseUnless(request.nowMs < survey.closesAt, 'the survey is closed');
  return {
    pointsAwarded: awardOnce(request, 'survey', survey.id, survey.points),
  };
}

export function claimShareAward(request) {
  const points = request.account.isReregistered ? 0 : 20;
  return {pointsAwarded: awardOnce(request, 'share', 'share', points)};
}
