// Entry point of the child process that parses one upload. See runParser.ts.
import {ApiError} from '@michikusa/core/contract/errors';
import {parseCourses} from '../courses/parseCourses';
import {summarizeFile, type ParsedFile} from '../parsedFile';
import {parseSchools} from '../schools/parseSchools';
import {parseSpots} from '../spots/parseSpots';
import type {ParseReply, ParseRequest} from './protocol';

function parseFile(request: ParseRequest): Promise<ParsedFile<unknown>> {
  switch (request.kind) {
    case 'schools':
      return parseSchools(request.bytes, request.city);
    case 'spots':
      return parseSpots(request.bytes);
    case 'courses':
      return parseCourses(request.bytes, request);
  }
}

async function buildReply(request: ParseRequest): Promise<ParseReply<unknown>> {
  try {
    return {file: summarizeFile(request.kind, await parseFile(request))};
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const {code, message, details} = error;
    return {error: {code, message, details}};
  }
}

process.on('message', async (request: ParseRequest) => {
  process.send?.(await buildReply(request));
});
