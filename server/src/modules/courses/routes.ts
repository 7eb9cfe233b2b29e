import {courseRoutes} from '@michikusa/core/contract/courses';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {getCourse, listCourses} from './courseQueries';
import {recordPasses, startRun} from './realRuns';
import {abandonRun} from './runs';
import {getVirtualCourse, listVirtualCourses} from './virtualCourseQueries';
import {joinVirtualCourse} from './virtualRuns';

export function registerCourseRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const {db, clock} = context;

  addRoute(app, courseRoutes.listCourses, async ({walkerId}) => ({
    courses: await listCourses(db, walkerId, clock.now()),
  }));
  addRoute(app, courseRoutes.getCourse, ({walkerId, params}) =>
    getCourse(db, walkerId, params.id, clock.now()),
  );
  addRoute(app, courseRoutes.startRun, ({walkerId, params}) =>
    startRun(context, walkerId, params.id),
  );
  addRoute(app, courseRoutes.reportPasses, ({walkerId, params, body}) =>
    recordPasses(context, walkerId, params.id, body.passes),
  );
  addRoute(app, courseRoutes.abandonRun, async ({walkerId, params}) => {
    await abandonRun(context, walkerId, params.id);
    return {};
  });
  addRoute(app, courseRoutes.listVirtualCourses, async ({walkerId}) => ({
    courses: await listVirtualCourses(db, walkerId, clock.now()),
  }));
  addRoute(app, courseRoutes.getVirtualCourse, ({walkerId, params}) =>
    getVirtualCourse(db, walkerId, params.id, clock.now()),
  );
  addRoute(app, courseRoutes.joinVirtualCourse, async ({walkerId, params}) => {
    await joinVirtualCourse(context, walkerId, params.id);
    return getVirtualCourse(db, walkerId, params.id, clock.now());
  });
}
