import {
  type GraphQLFieldResolver,
  type GraphQLOutputType,
  getNamedType,
  isListType,
  isNonNullType,
} from 'graphql';

import {ApiError} from '../apiError';
import {connection} from './connection';
import {mutations} from './mutations';
import type {GraphqlCall} from './resolvers';
import {resolversByType} from './types';
import {eventFields} from './types/events';

const DEFAULT_VALUES: Record<string, unknown> = {Boolean: false, Int: 0};

/** What a field holds when the world does not model it. */
function defaultValue(type: GraphQLOutputType): unknown {
  const {name} = getNamedType(type);
  if (name.endsWith('Connection')) return [];
  if (!isNonNullType(type)) return null;
  return isListType(type.ofType) ? [] : DEFAULT_VALUES[name];
}

export const resolveField: GraphQLFieldResolver<
  Record<string, unknown>,
  GraphqlCall
> = (source, args, call, {parentType, fieldName, returnType}) => {
  if (parentType.name === 'Mutation') {
    const mutate = mutations[fieldName];
    if (!mutate) throw new ApiError(422, `The stand-in has no ${fieldName}`);
    const {clientMutationId} = args.input;
    return {clientMutationId, ...mutate(call, args.input as never)};
  }
  const isPaged = getNamedType(returnType).name.endsWith('Connection');
  if (isPaged && call.connectionsLeft-- <= 0) {
    const error = new Error('Resource limits for this query exceeded.');
    throw Object.assign(error, {type: 'RESOURCE_LIMITS_EXCEEDED'});
  }
  const isEvent = 'actor' in source && source[fieldName] === undefined;
  const resolve =
    resolversByType[parentType.name]?.[fieldName] ??
    (isEvent ? eventFields[fieldName] : undefined);
  const value =
    (resolve
      ? resolve(source as never, call, args as never)
      : source[fieldName]) ?? defaultValue(returnType);
  return isPaged && Array.isArray(value) ? connection(value, args) : value;
};
