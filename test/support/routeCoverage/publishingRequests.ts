import {staffSchoolReportRoutes} from '@michikusa/core/contract/staff/schoolReports';
import {buildGpx, buildGpxTrack, buildPosition} from '../importFiles';
import {createImportClient} from '../importRecords';
import {buildSpotInput, CONTENT_KINDS, createImage} from '../publishingRecords';
import {SURVEY_QUESTIONS} from '../surveyRecords';
import {buildRecordRequest} from './walkerRequests';

// Together with the inputs of the updates, these reach every nested field.
const CREATION_OVERRIDES = {
  events: {
    isRally: true,
    venueName: null,
    place: null,
    joinCode: null,
    spots: [buildSpotInput('時計台')],
  },
  schools: {code: 'B114210000029'},
  surveys: {questions: SURVEY_QUESTIONS},
};

function buildSchoolReportKind({schoolId, fiscalYear, photos}) {
  return {
    routes: staffSchoolReportRoutes,
    input: {...CONTENT_KINDS.notices.input, schoolId, fiscalYear, photos},
  };
}

async function buildContentRequests({server, content}) {
  const kinds = {
    ...CONTENT_KINDS,
    schoolReports: buildSchoolReportKind(content.schoolReport),
  };
  const editor = await server.createStaff('editor');
  const requests = {};
  for (const [kind, {routes, input}] of Object.entries(kinds)) {
    const record = await editor.sendRequest(routes.create, {body: input});
    const {version} = record;
    const {path} = routes.create;
    Object.assign(requests, {
      [`POST ${path}`]: {body: {...input, ...CREATION_OVERRIDES[kind]}},
      [`GET ${path}/:id`]: buildRecordRequest(record),
      [`PUT ${path}/:id`]: buildRecordRequest(record, {...input, version}),
      [`DELETE ${path}/:id`]: {...buildRecordRequest(record), query: {version}},
    });
  }
  return requests;
}

async function buildImportRequests({server, content}) {
  const uploads = [
    {kind: 'schools', text: '学校名,区\n若葉小学校,北区\n'},
    {
      kind: 'spots',
      text: '名称,緯度,経度\n中央公園,35.01,139.01\n',
      options: {rallyId: content.rally.id},
    },
    {
      kind: 'courses',
      text: buildGpx(
        buildGpxTrack('丘の道', [buildPosition(0), buildPosition(1500)]),
      ),
    },
  ];
  const requests = {};
  for (const {kind, text, options} of uploads) {
    const client = await createImportClient(server, kind, options);
    const {rows, planHash} = await client.previewFile(text);
    const query = {fileName: kind, ...options};
    requests[`POST /v1/staff/imports/${kind}/preview`] = {
      query,
      payload: Buffer.from(text),
    };
    requests[`POST /v1/staff/imports/${kind}`] = {
      body: {...query, rows, planHash, selectedIndexes: [0]},
    };
  }
  return requests;
}

export async function buildPublishingRequests(city) {
  return {
    ...(await buildContentRequests(city)),
    ...(await buildImportRequests(city)),
    'POST /v1/staff/companies/:id/join-code': buildRecordRequest(
      city.content.company,
      {version: 1},
    ),
    'POST /v1/staff/images': {payload: await createImage().png().toBuffer()},
  };
}
