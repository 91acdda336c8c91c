import type { Schemas } from '~/api/schemas';

import type { AppDriver } from '../../browser/AppDriver';
import { getResponseBody } from '../../serverClient';
import type { Scene } from '../scene';

const ANNOTATE = { user: 'contributor', route: 'Annotate' };

/** Screen positions in points, inside the smallest phone. */
const OUTLINE = [
  { x: 110, y: 230 },
  { x: 250, y: 200 },
  { x: 300, y: 330 },
  { x: 200, y: 430 },
  { x: 80, y: 360 },
];

async function drawPolygon(app: AppDriver, corners = OUTLINE) {
  await app.tap('annotations.shape.Polygon');
  for (const { x, y } of corners) {
    await app.page.mouse.click(x, y);
    await app.waitUntilIdle();
  }
}

async function openDetail(app: AppDriver, isMatch: (annotation: Schemas['Annotation']) => boolean) {
  const { items } = await getResponseBody(app.api.GET('/annotations'));
  const annotation = items.find(isMatch);
  if (!annotation) throw new Error('No sample annotation matches');
  await app.navigate('AnnotationDetail', { annotationId: annotation.id });
}

export const scenes: Scene[] = [
  { name: 'start', ...ANNOTATE },
  { name: 'draw-area', route: 'DrawArea', params: { callerKey: 'none' } },
  {
    name: 'polygon',
    ...ANNOTATE,
    async steps(app) {
      await drawPolygon(app);
      await app.tap('annotations.drawing.vertex', { number: 2 });
    },
  },
  {
    name: 'self-intersection',
    ...ANNOTATE,
    steps: (app) => drawPolygon(app, [...OUTLINE, { x: 320, y: 250 }]),
  },
  {
    name: 'form',
    ...ANNOTATE,
    async steps(app) {
      await drawPolygon(app);
      await app.tap('common.done');
      await app.fill('annotations.titleLabel', 'Devara kadu');
      await app.tap('annotations.category.sacred_grove');
      await app.tap('observations.sharing.open');
      await app.scrollTo('observations.detail.openMap');
    },
  },
  {
    name: 'detail-own',
    user: 'contributor',
    steps: (app) =>
      openDetail(app, ({ isOwner, geometry }) => isOwner && geometry.type === 'Polygon'),
  },
  { name: 'detail-obscured', steps: (app) => openDetail(app, ({ isObscured }) => isObscured) },
];
