import {once} from 'node:events';
import {createServer, type IncomingMessage, type Server, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Language} from '../../domain/language/language';
import {createWikibooksSource} from './wikibooksSource';

type Reply = (response: ServerResponse) => void;
type SourceOptions = Partial<Parameters<typeof createWikibooksSource>[0]>;

const WIKITEXT = '== Ingredients ==\n* 1 yam\n== Procedure ==\n# Boil it.';

const buildPage = (title: string, index = 1, content = WIKITEXT) => ({
  title,
  index,
  fullurl: `https://example.org/${index}`,
  revisions: [{slots: {main: {content}}}],
});

const replyWithJson =
  (body: object): Reply =>
  (response) =>
    response.end(JSON.stringify(body));
const replyWithPages = (...pages: object[]) => replyWithJson({batchcomplete: true, query: {pages}});
const replyWithNoMatch = replyWithJson({batchcomplete: true});

const FAILURES: [string, Reply][] = [
  ['a rate limit', (response) => response.writeHead(429).end('Too many requests')],
  ['an API error', replyWithJson({error: {code: 'search-error', info: 'Busy'}})],
  ['a body that is not JSON', (response) => response.end('<html>')],
  ['malformed pages', replyWithJson({batchcomplete: true, query: {pages: [{title: 1}]}})],
  ['a closed connection', (response) => response.destroy()],
];

let server: Server;

const startSource = async (replies: Record<Language, Reply>, options: SourceOptions = {}) => {
  const requests: Partial<Record<Language, IncomingMessage>> = {};
  server = createServer((request, response) => {
    const language = request.url?.startsWith('/fr') ? 'fr' : 'en';
    requests[language] = request;
    replies[language](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.address() as AddressInfo;
  const getApiUrl = (language: Language) => `http://127.0.0.1:${port}/${language}`;
  return {source: createWikibooksSource({appVersion: '1.2.3', getApiUrl, ...options}), requests};
};

const getParameters = (request?: IncomingMessage) =>
  Object.fromEntries(new URLSearchParams(request?.url?.split('?')[1]));

afterEach(() => {
  jest.restoreAllMocks();
  server.closeAllConnections();
  server.close();
});

describe('the Wikibooks source', () => {
  it.each([
    ['fr', '0', 'pâte & sauce prefix:Livre de cuisine/'],
    ['en', '102', 'pâte & sauce'],
  ] as const)('sends only the text and fixed parameters to the %p site', async (language, gsrnamespace, gsrsearch) => {
    const {source, requests} = await startSource({fr: replyWithNoMatch, en: replyWithNoMatch});

    await source.search(' pâte & sauce ');

    expect(requests[language]?.method).toBe('GET');
    expect(getParameters(requests[language])).toEqual({
      ...{action: 'query', format: 'json', formatversion: '2', generator: 'search', gsrlimit: '10'},
      ...{gsrnamespace, gsrsearch, prop: 'info|revisions', inprop: 'url', rvprop: 'ids|content', rvslots: 'main'},
    });
  });

  it.each([
    [undefined, 'Wadunu/1.2.3'],
    ['https://example.org/contact', 'Wadunu/1.2.3 (https://example.org/contact)'],
  ])('adds no header but the user agent, with contactUrl %p', async (contactUrl, userAgent) => {
    const {source, requests} = await startSource({fr: replyWithNoMatch, en: replyWithNoMatch}, {contactUrl});
    const runtimeHeaders = ['host', 'connection', 'accept', 'accept-language', 'accept-encoding', 'sec-fetch-mode'];

    await source.search('igname');

    const headers = Object.entries(requests.fr?.headers ?? {}).filter(([name]) => !runtimeHeaders.includes(name));
    expect(headers).toEqual([['user-agent', userAgent]]);
  });

  it('removes search operators from the text', async () => {
    const {source, requests} = await startSource({fr: replyWithNoMatch, en: replyWithNoMatch});

    await source.search('-intitle:"wassa-wassa"* !riz~ \\?');

    expect(getParameters(requests.en).gsrsearch).toBe('intitle wassa-wassa riz');
  });

  it('sends nothing for text that has only operators', async () => {
    const {source, requests} = await startSource({fr: replyWithNoMatch, en: replyWithNoMatch});

    expect([await source.search(' *? -'), requests]).toEqual([[], {}]);
  });

  it('lists French recipes first, each language in rank order', async () => {
    const {source} = await startSource({
      fr: replyWithPages(buildPage('Livre de cuisine/Ragoût', 2), buildPage('Livre de cuisine/Agoun', 1)),
      en: replyWithPages(buildPage('Cookbook:Boiled Yam')),
    });

    const drafts = await source.search('igname');

    expect(drafts.map(({name}) => name)).toEqual(['Agoun', 'Ragoût', 'Boiled Yam']);
  });

  it('drops other books, pages that are not recipes and links that are not HTTPS', async () => {
    const {source} = await startSource({
      fr: replyWithPages(buildPage('Jardinage/Igname'), buildPage('Livre de cuisine/Index', 2, 'Une liste.')),
      en: replyWithPages({...buildPage('Cookbook:Yam'), fullurl: 'http://example.org/1'}),
    });

    expect(await source.search('igname')).toEqual([]);
  });

  it.each(FAILURES)('gives the other language’s results after %s', async (_failure, reply) => {
    const {source} = await startSource({fr: reply, en: replyWithPages(buildPage('Cookbook:Yam'))});

    expect(await source.search('yam')).toMatchObject([{name: 'Yam', originUrl: 'https://example.org/1'}]);
  });

  it.each(FAILURES)('rejects after %s when the other language has no match', async (_failure, reply) => {
    const {source} = await startSource({fr: replyWithNoMatch, en: reply});

    await expect(source.search('yam')).rejects.toThrow('Wikibooks search failed');
  });

  it.each<[string, Reply]>([
    ['headers', () => undefined],
    ['body', (response) => response.write('{')],
  ])('rejects when the %s never arrive', async (_part, reply) => {
    const {source} = await startSource({fr: reply, en: reply}, {timeoutMs: 50});

    await expect(source.search('yam')).rejects.toMatchObject({cause: {name: 'AbortError'}});
  });

  it('sets a timeout of 20 seconds by default', async () => {
    const {source} = await startSource({fr: replyWithNoMatch, en: replyWithNoMatch});
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

    await source.search('yam');

    expect(setTimeoutSpy).toHaveBeenCalledWith(expect.any(Function), 20_000);
  });
});
