import {findSignInCode} from '../../dev/server/outbox';
import {incrementCount, recordMismatch} from './report';

/** True if `actual` has every field of `expected`, at any depth, and its arrays have the same lengths. */
function hasExpectedFields(actual, expected) {
  if (expected === null || typeof expected !== 'object') {
    return actual === expected;
  }
  return (
    actual?.length === expected.length &&
    Object.entries(expected).every(([key, value]) =>
      hasExpectedFields(actual?.[key], value),
    )
  );
}

function isPredicted({reply, error}, prediction) {
  if (error) {
    return error.statusCode < 500 && prediction.refusalReason !== undefined;
  }
  return (
    prediction.reply !== undefined && hasExpectedFields(reply, prediction.reply)
  );
}

function getGeneratedIds({outbox}, {body}, reply = {}) {
  return {
    token: reply.token,
    walkerId: reply.walkerId,
    runId: reply.run?.id,
    previewHash: reply.previewHash,
    code: body?.contact
      ? findSignInCode(outbox.messages, body.contact)
      : reply.code,
  };
}

/** Sends a request over HTTP, applies it to the model and compares the outcomes. Resolves to `{reply}` or `{error}`. */
export async function deliverRequest(
  simulation,
  {sendOverHttp, route, request, token},
) {
  const {server, model, report} = simulation;
  const outcome = await sendOverHttp(route, request).then(
    reply => ({reply}),
    error => ({error}),
  );
  incrementCount(report.outcomeCounts, outcome.error?.code ?? 'accepted');

  const routeKey = `${route.method} ${route.path}`;
  const generatedIds = getGeneratedIds(server, request, outcome.reply);
  const prediction = model.applyRequest(routeKey, {
    ...request,
    token,
    generatedIds,
  });
  if (!isPredicted(outcome, prediction)) {
    const actual = outcome.error
      ? `${outcome.error.code} (${outcome.error.message})`
      : JSON.stringify(outcome.reply);
    recordMismatch(
      simulation,
      'reply',
      `${routeKey} ${JSON.stringify(request)}: expected ${JSON.stringify(prediction)}, found ${actual}`,
    );
  }
  return outcome;
}
