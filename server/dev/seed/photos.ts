import {randomUUID} from 'node:crypto';
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import type {WriteContext} from '../../src/context';
import {sendPhotoMessage} from '../../src/modules/messages/service';
import {getPhotoPath} from '../../src/modules/photos/storage';

/** Returns the message's id. */
export type SendSeedPhoto = (
  sender: WriteContext,
  nightId: string,
  name: 'pizza' | 'river' | 'fireworks',
) => string;

const WIDTH = 1200;
const HEIGHT = 850;

function renderDrawing(name: string): Promise<Buffer> {
  return sharp(path.join(import.meta.dirname, 'drawings', `${name}.svg`))
    .resize(WIDTH, HEIGHT)
    .jpeg()
    .toBuffer();
}

/** Renders the drawings beforehand, because the seed runs in one synchronous transaction. */
export async function preparePhotos(): Promise<SendSeedPhoto> {
  const images = {
    pizza: await renderDrawing('pizza'),
    river: await renderDrawing('river'),
    fireworks: await renderDrawing('fireworks'),
  };
  return (sender, nightId, name) => {
    const id = randomUUID();
    const filePath = getPhotoPath(sender, id);
    mkdirSync(path.dirname(filePath), {recursive: true});
    writeFileSync(filePath, images[name]);
    return sendPhotoMessage(
      sender,
      {nightId, messageId: randomUUID()},
      {id, aspectRatio: WIDTH / HEIGHT},
    ).id;
  };
}
