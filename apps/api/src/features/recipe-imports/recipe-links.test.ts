import { describe, expect, it } from 'vitest';
import { parsePostLink, selectRecipeUrl } from './recipe-links.ts';

describe('parsePostLink', () => {
  it.each([
    ['www.tiktok.com/@a.b/video/7300000000000000123?_r=1&_t=x', '7300000000000000123'],
    ['www.tiktok.com/@/video/73', '73'],
    ['www.tiktok.com/@a/photo/73', '73'],
    ['www.tiktok.com/embed/73', '73'],
    ['www.tiktok.com/share/video/73/', '73'],
    ['m.tiktok.com/v/73.html', '73'],
    ['www.instagram.com/reel/Ab-c_1/?igsh=x', 'Ab-c_1'],
    ['instagram.com/reels/Abc', 'Abc'],
    ['www.instagram.com/a.b/p/Abc/', 'Abc'],
    ['www.instagram.com/tv/Abc', 'Abc'],
    ['m.youtube.com/watch?feature=share&v=abcdefghi-_', 'abcdefghi-_'],
    ['youtube.com/shorts/abcdefghijk?si=x', 'abcdefghijk'],
    ['www.youtube.com/live/abcdefghijk', 'abcdefghijk'],
    ['youtu.be/abcdefghijk?si=x', 'abcdefghijk'],
    ['de.pinterest.com/pin/42/', '42'],
    ['www.pinterest.de/pin/10-minute-noodles--42/', '42'],
    ['pinterest.co.uk/pin/42/sent/?invite_code=x', '42'],
  ])('finds the id in %s', (link, expectedId) => {
    expect(parsePostLink(`https://${link}`).id).toBe(expectedId);
  });

  it.each([
    'vm.tiktok.com/ZM-abc/',
    'www.instagram.com/share/reel/Abc',
    'www.instagram.com/reels/audio/123/',
    'www.youtube.com/@example',
    'nottiktok.com/@a/video/73',
    'tiktok.com.example/@a/video/73',
  ])('finds no post in %s', (link) => {
    expect(parsePostLink(`https://${link}`)).toBeNull();
  });
});

describe('selectRecipeUrl', () => {
  it.each([
    ['Try this (https://pin.it/abc)!', 'https://pin.it/abc'],
    ['Schau mal: „https://pin.it/abc“', 'https://pin.it/abc'],
    ['Https://pin.it/abc😍', 'https://pin.it/abc'],
    ['recipes.example/soup', 'https://recipes.example/soup'],
    ['https://shop.example/ https://pin.it/abc', 'https://pin.it/abc'],
    ['https://www.tiktok.com/tiktoklite https://vm.tiktok.com/Z-1/', 'https://vm.tiktok.com/Z-1/'],
    ['lentil soup', undefined],
  ])('reads %j', (text, expectedUrl) => {
    expect(selectRecipeUrl(text)).toBe(expectedUrl);
  });
});
