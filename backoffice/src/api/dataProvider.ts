import type {UntypedRequest} from '@michikusa/core/contract/routeClient';
import type {DataProvider} from 'react-admin';
import type {FeatureResource, ResourceRoutes} from '../features/feature';
import {sendRequest} from './client';

function rejectUnsupportedMethod(resourceName: string): Promise<never> {
  return Promise.reject(
    new Error(`Resource ${resourceName} has no bulk or reference routes`),
  );
}

export function createDataProvider(resources: FeatureResource[]): DataProvider {
  async function callRoute<Data>(
    resourceName: string,
    routeName: keyof ResourceRoutes,
    request: UntypedRequest,
  ): Promise<{data: Data}> {
    const resource = resources.find(({name}) => name === resourceName);
    const route = resource?.routes[routeName];
    if (!route) {
      throw new Error(`Resource ${resourceName} has no ${routeName} route`);
    }
    return {data: (await sendRequest(route, request)) as Data};
  }

  return {
    async getList(resourceName, {pagination, sort, filter}) {
      const query = {
        ...filter,
        ...pagination,
        sort: sort?.field,
        order: sort?.order.toLowerCase(),
      };
      // Filters also fill path parameters, for lists nested under a record.
      const {data} = await callRoute<{items: never[]; total: number}>(
        resourceName,
        'list',
        {params: filter, query},
      );
      return {data: data.items, total: data.total};
    },
    getOne: (resourceName, {id}) =>
      callRoute(resourceName, 'get', {params: {id}}),
    create: (resourceName, {data}) =>
      callRoute(resourceName, 'create', {body: data}),
    update: (resourceName, {id, data}) =>
      callRoute(resourceName, 'update', {params: {id}, body: data}),
    delete: (resourceName, {id, previousData}) =>
      callRoute(resourceName, 'delete', {
        params: {id},
        query: {version: previousData?.version},
      }),
    getMany: rejectUnsupportedMethod,
    getManyReference: rejectUnsupportedMethod,
    updateMany: rejectUnsupportedMethod,
    deleteMany: rejectUnsupportedMethod,
  };
}
