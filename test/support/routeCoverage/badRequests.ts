import {z} from 'zod';
import {listBadValues, listSchemaVariants} from './badValues';

const MAX_DESCRIPTION_LENGTH = 100;
// Each accepted request starts a parser or hashes a password, so these get only the values that the contract forbids.
const SLOW_PATHS =
  /^\/v1\/staff\/(imports\/\w+\/preview|sign-in|sign-in\/code|password)$/;

const JSON_CHANGES = [
  {description: 'empty body', payload: ''},
  {description: 'null body', body: null},
  {description: 'truncated JSON', payload: '{"id":'},
  {description: 'deep nesting', body: '<nested arrays>'},
  {description: 'wrong content type', headers: {'content-type': 'text/plain'}},
];

/** The keys of an array, or of an object including its absent optional fields. */
function listKeys(variants, value) {
  if (Array.isArray(value)) {
    return [...value.keys()];
  }
  const fieldNames = variants.flatMap(({properties = {}}) =>
    Object.keys(properties),
  );
  return value instanceof Object ? [...new Set(fieldNames)] : [];
}

/** Copies of `parent`, each with one bad value at some depth. */
function listMutations(parentVariants, parent, parentPath) {
  return listKeys(parentVariants, parent).flatMap(key => {
    const variants = parentVariants.flatMap(({items, properties}) =>
      listSchemaVariants(items ?? properties?.[key]),
    );
    const path = `${parentPath}.${key}`;
    const replacements = listBadValues(
      variants,
      parent[key],
      path.startsWith('body.'),
    ).map(value => ({
      description: `${path} = ${JSON.stringify(value)}`.slice(
        0,
        MAX_DESCRIPTION_LENGTH,
      ),
      value,
    }));
    return [...replacements, ...listMutations(variants, parent[key], path)].map(
      ({description, value}) => ({
        description,
        value: Array.isArray(parent)
          ? parent.with(key, value)
          : {...parent, [key]: value},
      }),
    );
  });
}

function listFieldChanges({path, schemas, validRequest}) {
  return Object.entries(schemas)
    .filter(([, schema]) => schema)
    .flatMap(([part, schema]) => {
      const variants = listSchemaVariants(
        z.toJSONSchema(schema, {io: 'input'}),
      );
      return listMutations(variants, validRequest[part] ?? {}, part)
        .filter(
          ({value}) =>
            !SLOW_PATHS.test(path) || !schema.safeParse(value).success,
        )
        .map(({description, value}) => ({description, [part]: value}));
    });
}

function listPayloadChanges({method, bodyLimit, schemas}) {
  const byteChanges = [
    {description: 'no body', payload: undefined, body: undefined},
    {description: 'invalid UTF-8', payload: Buffer.from([0xff, 0, 0xc0])},
    {description: 'oversized body', payload: Buffer.alloc(bodyLimit + 1, ' ')},
  ];
  return method === 'GET'
    ? []
    : byteChanges.concat(schemas.body ? JSON_CHANGES : []);
}

/** Requests that differ from the route's valid one in a single respect, which `description` names. */
export function listBadRequests(route) {
  return [...listFieldChanges(route), ...listPayloadChanges(route)].map(
    change => ({...route.validRequest, ...change}),
  );
}
