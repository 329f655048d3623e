import {Eta} from 'eta';

const eta = new Eta({views: 'views', cache: true});

/** Renders `views/<name>.eta`. `<%= %>` escapes its value. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
