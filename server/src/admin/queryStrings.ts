import type {Request} from 'express';
import {z} from 'zod';
import {parseInput} from '../errors';

const PAGE_SIZE = 25;
const pageSchema = z.coerce.number().int().min(1).catch(1);

export interface Pagination {
  limit: number;
  offset: number;
  totalCount: number;
  previousUrl?: string;
  nextUrl?: string;
}

/** A form sends its empty fields too; they count as absent. */
export function getSearchParams(request: Request): URLSearchParams {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(request.query)) {
    if (typeof value === 'string' && value !== '') {
      params.set(name, value);
    }
  }
  return params;
}

export function parseQuery<Schema extends z.ZodType>(
  schema: Schema,
  request: Request,
): z.output<Schema> {
  return parseInput(schema, Object.fromEntries(getSearchParams(request)));
}

/** A page past the end, as after a deletion, becomes the last page. */
export function getPagination(
  request: Request,
  totalCount: number,
): Pagination {
  const pageCount = Math.max(Math.ceil(totalCount / PAGE_SIZE), 1);
  const page = Math.min(pageSchema.parse(request.query.page), pageCount);

  function getPageUrl(pageNumber: number): string {
    const params = getSearchParams(request);
    params.set('page', String(pageNumber));
    return `?${params.toString()}`;
  }

  return {
    limit: PAGE_SIZE,
    offset: (page - 1) * PAGE_SIZE,
    totalCount,
    previousUrl: page > 1 ? getPageUrl(page - 1) : undefined,
    nextUrl: page < pageCount ? getPageUrl(page + 1) : undefined,
  };
}
