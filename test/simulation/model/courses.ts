import {getDateInJapan, HOUR_MS} from './calendar';
import {awardOnce, refuseUnless, sumValues} from './ledger';
import {isValidArrival} from './positions';

const MAX_RUN_MS = 12 * HOUR_MS;

function listActiveRuns(account, courseType) {
  return account.runs.filter(
    run => run.state === 'active' && run.course.type === courseType,
  );
}

/** A run keeps the course as it was at the start. */
function addRun({city, account, params, nowMs, generatedIds}) {
  account.runs.push({
    id: generatedIds.runId,
    course: {...city.content.get(params.id)},
    state: 'active',
    startedAtMs: nowMs,
    endedAtMs: Infinity,
    passedIndexes: new Set(),
  });
}

function endRun(run, state, {nowMs}) {
  Object.assign(run, {state, endedAtMs: nowMs});
}

function completeRun(run, request) {
  const {id, type, points} = run.course;
  endRun(run, 'completed', request);
  awardOnce(request, `${type}Course`, `${id} ${request.fiscalYear}`, points);
}

function getRun({account, params}) {
  const run = account.runs.find(({id}) => id === params.id);
  refuseUnless(run, 'the run does not exist');
  return run;
}

export function startRealRun(request) {
  const [activeRun] = listActiveRuns(request.account, 'real');
  if (
    activeRun?.course.id === request.params.id &&
    request.nowMs < activeRun.startedAtMs + MAX_RUN_MS
  ) {
    return;
  }
  if (activeRun) {
    endRun(activeRun, 'abandoned', request);
  }
  addRun(request);
}

export function reportPasses(request) {
  const run = getRun(request);
  const {checkpoints} = run.course;
  for (const pass of request.body.passes) {
    const passedAtMs = Date.parse(pass.passedAt);
    const isWithinRun =
      passedAtMs >= run.startedAtMs &&
      passedAtMs <= run.startedAtMs + MAX_RUN_MS &&
      passedAtMs < run.endedAtMs;
    if (
      isWithinRun &&
      isValidArrival(pass, checkpoints[pass.checkpointIndex])
    ) {
      run.passedIndexes.add(pass.checkpointIndex);
    }
  }
  if (
    run.state !== 'completed' &&
    run.passedIndexes.size === checkpoints.length
  ) {
    completeRun(run, request);
  }
  return {run: {state: run.state}};
}

export function abandonRun(request) {
  const run = getRun(request);
  if (run.state === 'active') {
    endRun(run, 'abandoned', request);
  }
}

function getProgressM({days, lastExcludedDate, profile}, run) {
  const joinDate = getDateInJapan(run.startedAtMs);
  const countedDays = [...days].filter(
    ([date]) => date >= joinDate && date > lastExcludedDate,
  );
  const steps = sumValues(countedDays.map(([, day]) => day.steps));
  return Math.round((steps * profile.heightCm * 45) / 10_000);
}

export function completeVirtualRuns(request) {
  for (const run of listActiveRuns(request.account, 'virtual')) {
    if (getProgressM(request.account, run) >= run.course.lengthM) {
      completeRun(run, request);
    }
  }
}

export function joinVirtualCourse(request) {
  const activeRuns = listActiveRuns(request.account, 'virtual');
  if (!activeRuns.some(run => run.course.id === request.params.id)) {
    addRun(request);
  }
  completeVirtualRuns(request);
}
