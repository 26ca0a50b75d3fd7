import { buildSite, serve } from '../tools/browser/site';

export default async function serveBuild() {
  console.log('Building the web app...');
  const site = await serve(buildSite('.'));
  process.env.REMATE_TEST_URL = site.url;
  return site.close;
}
