import pytest
from rest_framework.exceptions import ValidationError

from cupstamp.account_data.imports.reader import read_rows
from cupstamp.account_data.tests.helpers import build_geojson, create_cafe, upload_file


@pytest.mark.parametrize(
    "text",
    [
        "X,Y,Name,description\n-6.25,53.5,Alba,Oat",
        "name;y;x;z;note\nAlba;53,5;-6,25;12;Oat",
        "OBJECTID,Name,Notes,POINT_X,POINT_Y\n1,Alba,Oat,-6.25,53.5",
        "X,Y,Name,Note,Latitude,Longitude\n-695746.8,7076025.3,Alba,Oat,53.5,-6.25",
        'WKT,name,description\n"POINT (-6.25 53.5)",Alba,Oat',
        'WKT,name,description\n"POINT Z (-6.25 53.5 0)",Alba,Oat',
        'WKT,name,description\n"POINT ZM (-6.25 53.5 12 3)",Alba,Oat',
        'WKT,name,description\n"MULTIPOINT ((-6.25 53.5))",Alba,Oat',
        'WKT,Name,Beschreibung\n"POINT (-6.25 53.5)",Alba,Oat',
        'WKT,名前,説明\n"POINT (-6.25 53.5)",Alba,Oat',
        "wkt_geom\tname\tnote\nPointZ (-6.25 53.5 0)\tAlba\tOat",
        "name,note,geom\nAlba,Oat,SRID=4326;POINT(-6.25 53.5)",
        "WKT,name,note,X,Y\nPOINT (715650 733870),Alba,Oat,-6.25,53.5",
        'name,note,X,Y,url\nAlba,Oat,yes,no,"https://maps.example/?q=53.5,-6.25"',
        "WKT,name,note,X,Y\nPOINT (-6.25 53.5),Alba,Oat,715650,733870",
        "WKT,name,note,X,Y\nPOINT (-6.25 53.5),Alba,Oat,0,0",
        'WKT, name, description\n"POINT (-6.25 53.5)", "Alba", "Oat"',
        'WKT,name,description\n"POINT (-6.25 53.5)",Alba,Oat,,\n,,,,',
        "WKT,name,note,lat,lng\nPOINT (-6.25 53.5),Alba,Oat,,",
        'WKT,name,note,X,Y\n"POLYGON ((-6 53, -7 53, -6 54, -6 53))",Alba,Oat,-6.25,53.5',
        build_geojson({"name": "Alba", "description": "Oat"}, [[-6.25, 53.5]]),
    ],
)
def test_every_form_of_a_layer_gives_the_same_row(text):
    [row] = read_rows(text.encode())

    assert (row.name, row.position, row.note) == ("Alba", (53.5, -6.25), "Oat")


@pytest.mark.parametrize(
    "wkt",
    [
        "LINESTRING (-6.25 53.5, -6.26 53.6)",
        "POLYGON ((-6 53, -7 53, -6 54, -6 53))",
        "MULTIPOINT (-6 53,-7 54)",
        "MULTIPOINT ((-6 53), (-7 54))",
        "GEOMETRYCOLLECTION (POINT (-6 53), POINT (-7 54))",
        "SRID=3857;POINT(-6.25 53.5)",
        "POINT (-6.25)",
        pytest.param(f"LINESTRING ({'-6.25 53.5, ' * 20_000}-6 53)", id="long route"),
    ],
)
def test_geometry_that_is_not_one_point_in_degrees_is_skipped(wkt):
    [row] = read_rows(f'WKT,name,description\n"{wkt}",A walk,'.encode())

    assert (row.name, row.skip_reason, row.position) == ("A walk", "invalid_position", None)


@pytest.mark.parametrize(
    "text",
    [
        "WKT,name\n,Alba",
        "WKT,name\nPOINT EMPTY,Alba",
        "X,Y,name\n,,Alba",
        "geom,name\n0101000020E6100000,Alba",
        'geometry,name\n"c(-6.25, 53.5)",Alba',
    ],
)
def test_row_without_readable_geometry_has_no_position(text):
    [row] = read_rows(text.encode())

    assert (row.skip_reason, row.position) == (None, None)


def test_x_column_without_a_y_column_is_ignored():
    [row] = read_rows(b"Name,X\nAlba,@alba")

    assert (row.skip_reason, row.position) == (None, None)


def test_my_maps_description_keeps_its_unquoted_commas():
    [row] = read_rows(b'WKT,name,description\n"POINT (-6.25 53.5)",Alba,Oat 3,50, buns')

    assert (row.skip_reason, row.note) == (None, "Oat 3,50, buns")


@pytest.mark.parametrize(
    ("text", "expected_row_number"),
    [
        ("X,Y,name\n715650.2,733870.9,Alba", 2),
        ("X;Y;name\n-695746,8;7076025,3;Alba", 2),
        ("WKT,name\nPOINT (715650 733870),Alba", 2),
        ("X,Y,name\n24.94,60.17,Near the origin\n2494,6017,Alba", 3),
        ('WKT,name\nPOINT (715650 733870),A\nPOINT (12 40),B\n"LINESTRING (1 1, 2 2)",C', 2),
        (build_geojson({"name": "Alba"}, [-695746.8, 7076025.3]), 1),
    ],
)
def test_file_in_projected_coordinates_is_rejected(text, expected_row_number):
    with pytest.raises(ValidationError, match=f"row {expected_row_number} looks like metres"):
        read_rows(text.encode())


def test_projected_row_in_a_file_in_degrees_is_skipped():
    rows = read_rows(b"X,Y,name\n-6.25,53.5,Alba\n715650,733870,Bica\n24.94,60.17,Norr")

    assert [row.skip_reason for row in rows] == [None, "invalid_position", None]


def test_projected_row_in_a_list_of_names_is_skipped():
    rows = read_rows(b"X,Y,name\n,,Alba\n715650,733870,Bica\n,,Norr")

    assert [row.skip_reason for row in rows] == [None, "invalid_position", None]


def test_coordinate_over_255_characters_is_invalid():
    [row] = read_rows(f"X,Y,name\n-6.25,53.5{'0' * 255},Alba".encode())

    assert row.skip_reason == "invalid_position"


def test_swapped_x_and_y_are_rejected(api_client):
    create_cafe("Norr")

    response = upload_file(api_client, "X,Y,name\n60.17,24.94,Norr")

    assert "swapped in row 2 (“Norr”)" in response.json()["message"]
