import {normalizeSearchText} from '../../searchText';
import {COLUMN_FIELDS, type ColumnField, type ColumnMapping} from './schemas';

/** Headers without case, accents or separators, best match first. */
const HEADER_NAMES: Record<ColumnField, string> = {
  id: 'id eventid uid guid',
  title:
    'title eventtitle eventname name event summary subject show artist titel veranstaltung titre titolo esemeny',
  category:
    'category categories eventtype type genre kategorie categorie categoria kategoria',
  city: 'city town stadt ville citta varos',
  startDate:
    'startdate date startsat startdatetime datetime eventdate datum datededebut data start starts when beginn debut inizio kezdes',
  startTime:
    'starttime time start starts beginn uhrzeit heure ora kezdes idopont',
  endDate:
    'enddate endsat enddatetime datedefin end ends finish ende fin fine vege',
  endTime: 'endtime finishtime end ends',
  venueName:
    'venuename venue locationname location place where ort spielort nomdulieu lieu luogo helyszin',
  address: 'address venueaddress streetaddress adresse adressedulieu indirizzo',
  lat: 'lat latitude venuelat breitengrad latitudine',
  lng: 'lng lon long longitude venuelng langengrad longitudine',
  coordinates: 'coordinates latlng latlon latlong geo coordonneesgeographiques',
  price:
    'pricefrom price ticketprice minprice cost admission preis eintritt prix tarif prezzo ar jegyar',
  currency: 'currency pricecurrency wahrung devise valuta penznem',
  ticketUrl:
    'ticketurl ticketlink ticketsurl bookingurl bookinglink tickets url link website',
  description: 'description details summary beschreibung descrizione leiras',
};

/** Maps each column to at most one field. A unit in brackets, as in `Price (£)`, is ignored. */
export function guessColumnMapping(headers: string[]): ColumnMapping {
  const names = headers.map(header =>
    normalizeSearchText(header.replace(/[([].*/s, '')).replaceAll(' ', ''),
  );
  const mapping: ColumnMapping = {};
  for (const field of COLUMN_FIELDS) {
    const columnIndex = HEADER_NAMES[field]
      .split(' ')
      .map(name => names.indexOf(name))
      .find(index => index >= 0 && !Object.values(mapping).includes(index));
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
    }
  }
  return mapping;
}
