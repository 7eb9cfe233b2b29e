import {reportRoutes} from '@michikusa/core/contract/staff/reports';
import type {FastifyInstance} from 'fastify';
import type {ServerContext} from '../../context';
import {addRoute} from '../../http/router';
import {CSV_BATCH_SIZE, sendCsv} from '../../http/sendCsv';
import {recordAuditEvent} from '../auditLog/recordAuditEvent';
import {getSurveyResults, listComputedSurveys} from './surveyResults';
import {REPORT_TEXTS} from './tables/texts';
import {toCsvRows} from './tables/toCsvRows';
import {getTextAnswers} from './textAnswers';

async function* generateTextRows(answers: AsyncIterable<{text: string}>) {
  for await (const {text} of answers) {
    yield [text];
  }
}

export function registerSurveyResultRoutes(
  app: FastifyInstance,
  {db, clock}: ServerContext,
): void {
  addRoute(app, reportRoutes.listSurveys, async () => ({
    surveys: await listComputedSurveys(db),
  }));

  addRoute(app, reportRoutes.getSurveyResults, ({params, query}) =>
    getSurveyResults(db, params.id, REPORT_TEXTS[query.language]),
  );

  addRoute(
    app,
    reportRoutes.exportSurveyResults,
    async ({params, query, staff, reply}) => {
      const texts = REPORT_TEXTS[query.language];
      const {id, title, questions} = await getSurveyResults(
        db,
        params.id,
        texts,
      );
      await recordAuditEvent(
        db,
        {
          staffId: staff.id,
          action: 'surveyResults.export',
          targetId: id,
          targetLabel: title,
        },
        clock.now(),
      );
      return sendCsv(reply, {
        fileName: `${title}.csv`,
        header: [texts.question, texts.answer, texts.respondents],
        rows: questions.flatMap(({prompt, table}) =>
          table ? toCsvRows(table, texts).map(row => [prompt, ...row]) : [],
        ),
      });
    },
  );

  addRoute(
    app,
    reportRoutes.listTextAnswers,
    async ({params, query: {page, perPage}, staff}) => {
      const {surveyTitle, total, query} = await getTextAnswers(db, params);
      const rows = query
        ? await query
            .limit(perPage)
            .offset((page - 1) * perPage)
            .execute()
        : [];
      await recordAuditEvent(
        db,
        {
          staffId: staff.id,
          action: 'surveyResults.viewTexts',
          targetId: params.id,
          targetLabel: surveyTitle,
        },
        clock.now(),
      );
      return {total, texts: rows.map(row => row.text)};
    },
  );

  addRoute(
    app,
    reportRoutes.exportTextAnswers,
    async ({params, query: {language}, staff, reply}) => {
      const {surveyTitle, prompt, query} = await getTextAnswers(db, params);
      await recordAuditEvent(
        db,
        {
          staffId: staff.id,
          action: 'surveyResults.exportTexts',
          targetId: params.id,
          targetLabel: surveyTitle,
        },
        clock.now(),
      );
      return sendCsv(reply, {
        fileName: `${surveyTitle}-${params.questionIndex + 1}.csv`,
        header: [prompt],
        rows: query
          ? generateTextRows(query.stream(CSV_BATCH_SIZE))
          : [[REPORT_TEXTS[language].hidden]],
      });
    },
  );
}
