"""Draws the demo photos: a cup of coffee on a table, seen from above."""

import math
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

WIDTH, HEIGHT = 2000, 1500
# The picture is drawn at this multiple of its size, since ImageDraw does not antialias.
SUPERSAMPLING = 2
TABLE_COLORS = ("#B98B5E", "#3F5A54", "#D9C9AC", "#6E4A35", "#8E9BA0")
SAUCER_COLORS = ("#F1ECE4", "#2F5668", "#C9613A", "#E7D7BB", "#7C9473")
CREMA_COLORS = ("#A8622A", "#96551F", "#7E4420")
FOAM_COLOR = "#FBF0DC"
CUP_COLOR = "#FFFAF0"
SHADOW_COLOR = "#00000028"

Point = tuple[float, float]


def draw_photo(random: Random) -> BytesIO:
    image = Image.new("RGB", (WIDTH, HEIGHT), random.choice(TABLE_COLORS))
    canvas = ImageDraw.Draw(image, "RGBA")
    for y in range(0, HEIGHT + 200, 170):
        canvas.line([(0, y), (WIDTH, y - random.randint(90, 150))], "#00000014", width=8)
    _draw_cup(canvas, (WIDTH / 2 + random.randint(-140, 140), HEIGHT / 2), random)

    output = BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=85)
    output.seek(0)
    return output


def _draw_cup(canvas: ImageDraw.ImageDraw, center: Point, random: Random) -> None:
    x, y = center
    canvas.circle((x + 45, y + 60), 590, SHADOW_COLOR)
    canvas.circle(center, 580, random.choice(SAUCER_COLORS))
    canvas.circle((x + 28, y + 38), 415, SHADOW_COLOR)

    handle_angle = random.uniform(-0.8, 0.8)
    handle_end = (x + 530 * math.cos(handle_angle), y + 530 * math.sin(handle_angle))
    canvas.line([center, handle_end], CUP_COLOR, width=110)
    canvas.circle(handle_end, 55, CUP_COLOR)
    canvas.circle(center, 410, CUP_COLOR)

    crema_color = random.choice(CREMA_COLORS)
    canvas.circle(center, 355, crema_color)
    tilt = random.uniform(-0.5, 0.5)
    for index, scale in enumerate((15, 12, 10, 7, 5)):
        color = crema_color if index % 2 else FOAM_COLOR
        canvas.polygon(_build_heart_outline(center, scale, tilt), color)


def _build_heart_outline(center: Point, scale: float, tilt: float) -> list[Point]:
    rotation = complex(math.cos(tilt), math.sin(tilt))
    outline = []
    for t in map(math.radians, range(0, 360, 3)):
        x = 16 * math.sin(t) ** 3
        y = -13 * math.cos(t) + 5 * math.cos(2 * t) + 2 * math.cos(3 * t) + math.cos(4 * t)
        point = complex(*center) + complex(x, y) * scale * rotation
        outline.append((point.real, point.imag))
    return outline
