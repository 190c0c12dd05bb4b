"""Draws the demo photos: a cup of coffee on a table, seen from above."""

import cmath
import math
from functools import cache
from io import BytesIO
from random import Random

from PIL import Image, ImageDraw, ImageFilter

WIDTH, HEIGHT = 2000, 1500
# The picture is drawn at this multiple of its size, since ImageDraw does not antialias.
SUPERSAMPLING = 2
TABLE_COLORS = ("#B98B5E", "#3F5A54", "#D9C9AC", "#6E4A35", "#8E9BA0", "#2B3440", "#C98F7A")
SAUCER_COLORS = ("#F1ECE4", "#2F6678", "#C9613A", "#E7D7BB", "#7C9473", "#D9A441")
CREMA_COLORS = ("#A8622A", "#96551F", "#7E4420")
FOAM_COLOR = "#FBF0DC"
CHINA_COLOR = "#FFFAF0"
SHADOW_OFFSET = 30 + 44j
SHADOW_BLUR_RADIUS = 34

Canvas = ImageDraw.ImageDraw


def draw_photo(random: Random, *, has_milk: bool) -> BytesIO:
    """Points are complex numbers, so that a multiplication rotates them."""
    image = Image.new("RGB", (WIDTH, HEIGHT), random.choice(TABLE_COLORS))
    canvas = ImageDraw.Draw(image, "RGBA")
    for y in range(0, HEIGHT + 200, 24):
        canvas.line([(0, y), (WIDTH, y - 130)], (0, 0, 0, random.randint(0, 14)), width=16)

    center = complex(WIDTH / 2 + random.randint(-90, 90), HEIGHT / 2)
    _draw_bun(image, center + cmath.rect(1060, random.choice((-0.5, 0.6, 2.6, 3.7))))
    _draw_cup(image, center, random)
    if has_milk:
        _draw_latte_art(canvas, center, random)
    else:
        _draw_black_coffee(canvas, center)

    output = BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=85)
    output.seek(0)
    return output


def _to_xy(point: complex) -> tuple[float, float]:
    return point.real, point.imag


def _draw_raised_disc(image: Image.Image, center: complex, radius: int, color: str) -> None:
    shadow = _draw_shadow_mask(radius)
    corner = center + SHADOW_OFFSET - complex(*shadow.size) / 2
    image.paste("#1A0E06", (round(corner.real), round(corner.imag)), shadow)
    ImageDraw.Draw(image).circle(_to_xy(center), radius, color)


@cache
def _draw_shadow_mask(radius: int) -> Image.Image:
    outer_radius = radius + SHADOW_BLUR_RADIUS
    mask = Image.new("L", (2 * outer_radius, 2 * outer_radius))
    ImageDraw.Draw(mask).circle((outer_radius, outer_radius), radius, 80)
    return mask.filter(ImageFilter.BoxBlur(SHADOW_BLUR_RADIUS))


def _draw_bun(image: Image.Image, center: complex) -> None:
    _draw_raised_disc(image, center, 440, CHINA_COLOR)
    _draw_raised_disc(image, center, 310, "#D99A4E")
    spiral = [_to_xy(center + cmath.rect(step * 1.3, step / 10)) for step in range(8, 210)]
    ImageDraw.Draw(image).line(spiral, "#8F4E1E", width=26, joint="curve")


def _draw_cup(image: Image.Image, center: complex, random: Random) -> None:
    canvas = ImageDraw.Draw(image, "RGBA")
    _draw_raised_disc(image, center, 560, random.choice(SAUCER_COLORS))
    canvas.circle(_to_xy(center), 530, outline="#FFFFFF30", width=10)
    _draw_raised_disc(image, center, 410, CHINA_COLOR)
    handle_end = _to_xy(center + cmath.rect(520, random.uniform(-0.8, 0.8)))
    canvas.line([_to_xy(center), handle_end], CHINA_COLOR, width=110)
    canvas.circle(handle_end, 54, CHINA_COLOR)
    canvas.circle(_to_xy(center), 378, "#EADFCE")


def _draw_black_coffee(canvas: Canvas, center: complex) -> None:
    for radius, color in ((352, "#B5763A"), (336, "#5E2F13"), (312, "#3A1C0C")):
        canvas.circle(_to_xy(center), radius, color)
    reflection_box = [_to_xy(center - 250 - 250j), _to_xy(center + 250 + 250j)]
    canvas.arc(reflection_box, 195, 255, "#FFFFFF38", width=34)


def _draw_latte_art(canvas: Canvas, center: complex, random: Random) -> None:
    crema_color = random.choice(CREMA_COLORS)
    canvas.circle(_to_xy(center), 358, crema_color)
    rotation = cmath.rect(1, random.uniform(-0.5, 0.5))
    # Each pair is one heart's offset and scale.
    nested_hearts = ((-20j, 15), (-20j, 10), (-20j, 5))
    tulip = ((40j, 14), (-40j, 11), (-120j, 8), (-200j, 5))
    for offset, scale in random.choice((nested_hearts, tulip)):
        heart_center = center + offset * rotation
        canvas.polygon(_build_heart_outline(heart_center, (scale + 2) * rotation), crema_color)
        canvas.polygon(_build_heart_outline(heart_center, scale * rotation), FOAM_COLOR)


def _build_heart_outline(center: complex, transform: complex) -> list[tuple[float, float]]:
    outline = []
    for t in map(math.radians, range(0, 360, 3)):
        x = 16 * math.sin(t) ** 3
        y = -13 * math.cos(t) + 5 * math.cos(2 * t) + 2 * math.cos(3 * t) + math.cos(4 * t)
        outline.append(_to_xy(center + complex(x, y) * transform))
    return outline
