import { normalizeText } from '@kakou/core';
import slugify from 'slugify';

export function createSlug(name) {
  return slugify(normalizeText(name), { strict: true });
}

/** Returns a URL on the subdomain of example.com that stands for `siteName`. */
export function createExampleUrl(siteName, path = '') {
  return `https://${createSlug(siteName).replaceAll('-', '')}.example.com/${path}`;
}
