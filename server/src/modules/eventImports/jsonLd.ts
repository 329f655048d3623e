import {createFileError} from '../../files/importFiles';
import type {EventFields} from '../events/eventFields';
import type {Source, SourceRecord} from './schemas';

type JsonNode = Record<string, unknown>;

/** Returns a property's nodes, with each `@id` reference replaced by its definition. */
type NodeResolver = (value: unknown) => JsonNode[];

const EVENT_TYPE_PATTERN = /(Event|Festival)$/;
const SCRIPT_PATTERN =
  /<script[^<>]*application\/ld\+json[^<>]*>(.*?)<\/script>/gis;

/** Reads a JSON-LD document, or a saved web page that embeds some. */
export function readJsonLd(text: string): Source {
  const documents = text.startsWith('<')
    ? Array.from(text.matchAll(SCRIPT_PATTERN), ([, json = '']) => json)
    : [text];
  const nodes = documents.flatMap(parseNodes);
  const definitions = new Map(
    nodes
      .filter(
        node =>
          '@id' in node && Object.keys(node).some(key => !key.startsWith('@')),
      )
      .map(node => [node['@id'], node]),
  );
  const resolveNodes: NodeResolver = value =>
    [value]
      .flat()
      .filter(isNode)
      .map(node => ({...definitions.get(node['@id']), ...node}));
  return {
    records: nodes.filter(isEventNode).map((node, index) => ({
      label: `Event ${index + 1}`,
      ...readEvent(node, resolveNodes),
    })),
  };
}

/** Returns every object at any depth, which covers `@graph`, `ItemList` and `subEvent`. */
function parseNodes(json: string): JsonNode[] {
  const nodes: JsonNode[] = [];
  try {
    JSON.parse(json, (_key, value: unknown) => {
      if (isNode(value)) {
        nodes.push(value);
      }
      return value;
    });
  } catch (error) {
    throw createFileError(`The file is not valid JSON. ${String(error)}`);
  }
  return nodes;
}

function isNode(value: unknown): value is JsonNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEventNode(node: JsonNode): boolean {
  return listTypes(node).some(type => EVENT_TYPE_PATTERN.test(type));
}

function listTypes(node: JsonNode): string[] {
  return [node['@type']].flat().map(readText);
}

function readEvent(
  event: JsonNode,
  resolveNodes: NodeResolver,
): Omit<SourceRecord, 'label'> {
  const locations = resolveNodes(event.location);
  const venueNode = locations.find(
    node => !listTypes(node).includes('VirtualLocation'),
  );
  const [geo = venueNode] = resolveNodes(venueNode?.geo);
  const [address] = resolveNodes(venueNode?.address);
  const offer = readLowestOffer(resolveNodes(event.offers));
  const status = readText(event.eventStatus)
    .match(/Cancelled|Postponed|Online/)?.[0]
    .toLowerCase();
  const exclusion =
    locations.length > 0 && venueNode === undefined ? 'online' : status;
  return {
    publisherId: readText(event['@id']).replace(/^(#|_:).*/, ''),
    rejectionReason: exclusion && `The listing marks it as ${exclusion}.`,
    fields: {
      title: readText(event.name),
      description: readText(event.description),
      category: listTypes(event).join(),
      startDate: readText(event.startDate),
      endDate: readText(event.endDate),
      venueName: readText(venueNode ? venueNode.name : event.location),
      address: address
        ? [address.streetAddress, address.postalCode, address.addressLocality]
            .map(readText)
            .filter(Boolean)
            .join(', ')
        : readText(venueNode?.address),
      lat: readText(geo?.latitude),
      lng: readText(geo?.longitude),
      ...offer,
      ticketUrl: offer?.ticketUrl || readText(event.url),
    },
  };
}

function readLowestOffer(offers: JsonNode[]): EventFields | undefined {
  const getSortKey = (price: string): number =>
    price === ''
      ? Number.MAX_VALUE
      : Number.parseFloat(price.replace(',', '.')) || 0;
  return offers
    .map(offer => ({
      price: readText(offer.lowPrice ?? offer.price),
      currency: readText(offer.priceCurrency),
      ticketUrl: readText(offer.url),
    }))
    .sort((left, right) => getSortKey(left.price) - getSortKey(right.price))[0];
}

function readText(value: unknown): string {
  if (Array.isArray(value)) {
    return readText(value[0]);
  }
  if (isNode(value)) {
    return readText(value['@value']);
  }
  return typeof value === 'string' || typeof value === 'number'
    ? String(value).trim()
    : '';
}
