import type {ServerContext} from '../../../server/src/context';
import {insertIllustration} from '../images';
import {
  BIRDS,
  BOAT,
  BRIDGE,
  CASTLE,
  CEDAR,
  CHERRY_TREE,
  DAY_SKY,
  drawDisc,
  drawHills,
  drawHouse,
  drawLine,
  drawShape,
  drawTent,
  drawWater,
  EVENING_SKY,
  GOLDEN_TREE,
  GREEN_TREE,
  LANTERN,
  LIGHTHOUSE,
  MOUNTAIN,
  NIGHT_SKY,
  placePart,
  SHRINE_GATE,
  WALKERS,
} from './sceneryParts';

const FAR_HILLS = drawHills('#b5dfc4', 100, 34);
const MEADOW = drawHills('#bcdc84', 146, -14);
const FOOTPATH = drawShape(
  '#fbf0d2',
  'M120 200Q230 170 196 142H208Q270 170 230 200Z',
);
const PAVEMENT = drawShape('#eadfc8', 'M0 146H400V200H0Z');
const SUN =
  drawDisc('#fff6d880', 290, 92, 38) + drawDisc('#fff6d8', 290, 92, 26);
const MOON =
  drawDisc('#fff6d830', 310, 56, 32) + drawDisc('#fff6d8', 310, 56, 20);
const ISLAND = drawShape('#5fb585', 'M-60 0Q-30 -34 0 -26Q30 -30 60 0Z');

const SCENE_LAYERS = {
  riverside: [
    DAY_SKY,
    FAR_HILLS,
    drawWater('#8fd2f2', 128),
    placePart(BRIDGE, [205, 130]),
    drawHills('#bcdc84', 168, 16),
    placePart(
      CHERRY_TREE,
      [104, 132, 0.9],
      [312, 132, 0.9],
      [36, 172, 1.9],
      [368, 174, 1.8],
    ),
    placePart(WALKERS, [118, 178]),
  ],
  town: [
    DAY_SKY,
    FAR_HILLS,
    PAVEMENT,
    placePart(drawHouse('#fff3d6', '#e9604f'), [92, 148, 1.2], [310, 148, 1.1]),
    placePart(drawHouse('#fffaf0', '#7676ee'), [166, 148, 1.35]),
    placePart(drawHouse('#ffe9d6', '#48a56b'), [242, 148, 1.2]),
    placePart(GREEN_TREE, [26, 154, 1.4], [376, 154, 1.3]),
    placePart(WALKERS, [196, 176]),
  ],
  lighthouse: [
    DAY_SKY,
    drawWater('#62bdea', 112),
    drawShape('#8fcb86', 'M210 200Q240 128 310 126Q370 122 400 136V200Z'),
    placePart(LIGHTHOUSE, [312, 134, 1.1]),
    placePart(BOAT, [84, 148], [170, 124, 0.55]),
    placePart(BIRDS, [140, 66]),
  ],
  castle: [
    DAY_SKY,
    FAR_HILLS,
    drawShape('#8fcb86', 'M0 190Q200 70 400 190V200H0Z'),
    placePart(CASTLE, [200, 136, 1.15]),
    placePart(CEDAR, [96, 160], [318, 166, 1.1]),
    placePart(GOLDEN_TREE, [48, 186, 1.4], [276, 170], [364, 190, 1.4]),
  ],
  pond: [
    DAY_SKY,
    FAR_HILLS,
    drawHills('#bcdc84', 124, 8),
    drawLine('#8fd2f2', 38, 'M150 152H290'),
    drawLine('#ffffff90', 2, 'M170 146h30M230 160h40'),
    placePart(
      GREEN_TREE,
      [150, 124, 0.9],
      [214, 126, 1.2],
      [282, 126, 0.9],
      [366, 176, 1.9],
      [26, 150, 1.5],
    ),
    placePart(WALKERS, [72, 174]),
  ],
  fields: [
    EVENING_SKY,
    SUN,
    drawHills('#b7c99a', 116, 34),
    drawShape('#f3cf6c', 'M0 128H400V200H0Z'),
    drawLine(
      '#fbe9b0',
      3,
      'M0 146H400M0 174H400M130 129L50 200M210 129V200M290 129L370 200',
    ),
    placePart(drawHouse('#fffaf0', '#8c6a4d'), [84, 132, 0.8]),
    placePart(CEDAR, [42, 132, 0.9], [124, 130, 0.6]),
    placePart(BIRDS, [180, 70]),
  ],
  highway: [
    DAY_SKY,
    placePart(MOUNTAIN, [250, 156, 1.25]),
    MEADOW,
    FOOTPATH,
    placePart(
      CEDAR,
      [36, 180, 1.7],
      [92, 162, 1.1],
      [132, 152, 0.7],
      [366, 182, 1.5],
    ),
    placePart(WALKERS, [200, 178]),
  ],
  postTown: [
    EVENING_SKY,
    drawHills('#c7b3c9', 96, 44),
    PAVEMENT,
    placePart(
      drawHouse('#f3dfc0', '#4c5a72'),
      [44, 150, 1.3],
      [124, 150, 1.3],
      [276, 150, 1.3],
      [356, 150, 1.3],
    ),
    placePart(CHERRY_TREE, [200, 148, 1.2]),
    placePart(LANTERN, [84, 170], [316, 170]),
  ],
  shrine: [
    DAY_SKY,
    FAR_HILLS,
    MEADOW,
    FOOTPATH,
    placePart(CEDAR, [110, 152, 1.5], [296, 152, 1.6]),
    placePart(SHRINE_GATE, [204, 152, 1.6]),
    placePart(GOLDEN_TREE, [42, 178, 1.9], [362, 180, 1.8]),
  ],
  summit: [
    EVENING_SKY,
    SUN,
    placePart(MOUNTAIN, [170, 160, 1.35]),
    drawHills('#fffaf0', 150, 18),
    drawHills('#5fa57d', 180, -20),
    placePart(WALKERS, [300, 184]),
  ],
  islands: [
    DAY_SKY,
    drawWater('#58c4dc', 108),
    placePart(ISLAND, [70, 114], [330, 112, 0.8], [230, 142, 1.3]),
    placePart(GREEN_TREE, [226, 112, 0.6]),
    placePart(BOAT, [96, 166, 1.1]),
    placePart(BIRDS, [270, 56]),
  ],
  seaGate: [
    EVENING_SKY,
    SUN,
    drawWater('#e79c9c', 116),
    placePart(ISLAND, [50, 118, 1.1]),
    placePart(SHRINE_GATE, [180, 160, 1.7]),
    placePart(BOAT, [330, 146, 0.6]),
  ],
  nightWalk: [
    NIGHT_SKY,
    MOON,
    drawHills('#454689', 122, 40),
    drawHills('#30325f', 152, -14),
    placePart(LANTERN, [44, 176, 1.3], [120, 164], [280, 164], [356, 176, 1.3]),
    placePart(WALKERS, [188, 174, 1.1]),
  ],
  starBridge: [
    NIGHT_SKY,
    MOON,
    drawHills('#454689', 116, 30),
    drawWater('#353a7c', 132),
    placePart(BRIDGE, [190, 146, 1.5]),
    placePart(LANTERN, [56, 150], [324, 150]),
  ],
  moonCastle: [
    NIGHT_SKY,
    drawDisc('#fff6d830', 200, 96, 88),
    drawDisc('#fde9a8', 200, 96, 72),
    placePart(CASTLE, [200, 160, 1.2]),
    drawHills('#d9d8f6', 160, 18),
    drawHills('#f1f0ff', 180, -16),
  ],
  festival: [
    DAY_SKY,
    FAR_HILLS,
    MEADOW,
    placePart(GREEN_TREE, [20, 150, 1.3], [382, 152, 1.3]),
    placePart(drawTent('#ff9134'), [96, 154, 1.25]),
    placePart(drawTent('#7676ee'), [200, 146, 1.4]),
    placePart(drawTent('#37c976'), [304, 154, 1.25]),
    placePart(WALKERS, [138, 180], [244, 178, 0.9]),
  ],
};

export type SceneName = keyof typeof SCENE_LAYERS;
export type SceneImageIds = Record<SceneName, string>;

export async function insertScenes(
  context: ServerContext,
): Promise<SceneImageIds> {
  const entries = Object.entries(SCENE_LAYERS).map(async ([name, layers]) => [
    name,
    await insertIllustration(context, layers.join('')),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
