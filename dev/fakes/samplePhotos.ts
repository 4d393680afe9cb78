import type { Photo } from '../../src/services';
import type { SamplePhoto } from '../device/deviceState';

const ID_CARD_FIELDS: [label: string, value: string][] = [
  ['LAST NAME', 'SAMPLE'],
  ['GIVEN NAMES', 'JUANA'],
  ['CARD NUMBER', '0000 0000 0000 0000'],
];

function drawIdCard(): string {
  const canvas = document.createElement('canvas');
  canvas.width = 1012;
  canvas.height = 638;
  const context = canvas.getContext('2d');
  if (context === null) {
    throw new Error('The browser has no 2D canvas context');
  }
  const fillPath = (color: string, path: string) => {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  };
  const fillText = (color: string, font: string, text: string, y: number) => {
    context.fillStyle = color;
    context.font = `${font} sans-serif`;
    context.fillText(text, 400, y);
  };

  fillPath('#eef2f8', 'M0 0h1012v638H0z');
  fillPath('#1f3f8f', 'M0 0h1012v120H0z');
  fillPath('#cfd8e8', 'M48 176h300v380H48z');
  fillPath('#8494b3', 'M198 250a76 76 0 1 0 1 0zM62 556a136 136 0 0 1 272 0z');
  fillText('#ffffff', 'bold 44px', 'SAMPLE ID, NOT VALID', 76);
  ID_CARD_FIELDS.forEach(([label, value], index) => {
    fillText('#59616f', '26px', label, 210 + index * 130);
    fillText('#14181f', 'bold 44px', value, 264 + index * 130);
  });
  return canvas.toDataURL('image/jpeg', 0.85);
}

let idCardUri: string | undefined;

export function getSamplePhoto(name: SamplePhoto): Photo {
  const uri =
    name === 'id-card'
      ? (idCardUri ??= drawIdCard())
      : `${location.origin}/photos/${name}.jpg`;
  return { uri, mimeType: 'image/jpeg' };
}
