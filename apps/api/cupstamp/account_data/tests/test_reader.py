import pytest
from rest_framework.exceptions import ValidationError

from cupstamp.account_data.imports.reader import read_rows
from cupstamp.account_data.tests.helpers import build_geojson


def read_row(text):
    [row] = read_rows(text.encode())
    return row


@pytest.mark.parametrize(
    "text",
    [
        "name,latitude,longitude,note\nÅ Bar,53.5,-6.25,Oat",
        "\ufeffname,latitude,longitude,note\r\nÅ Bar,53.5,-6.25,Oat\r\n",
        "name,latitude,longitude,note\rÅ Bar,53.5,-6.25,Oat\r",
        "sep=;\nname;latitude;longitude;note\nÅ Bar;53,5;-6,25;Oat",
        '"name";"latitude";"longitude";"note"\n"Å Bar";"53,5";"−6,25";"Oat"',
        "name\tlat\tlon\tnotes\nÅ Bar\t53.5° N\t6.25° W\tOat",
        'NOTE, Longitude (deg), Latitude (deg), Café\n"Oat", -6.25, 53.5,  Å  Bar ',
        "Café,,,\n\nname,lat,lng,note\n,,,\nÅ Bar,53.5,-6.25,Oat,,\n\nname,lat,lng,note",
        'name,coordinates,note\nÅ Bar,"53.5, -6.25",Oat',
        "name,lat,lng,note\nÅ Bar,５３．５,－６．２５,Oat",
        'URL,Notiz,Titel\n"https://maps.example/?q=53.5%2C-6.25",Oat,Å Bar',
        'Titel,Notitie,URL\nÅ Bar,Oat,"https://maps.example/place/53.5,+-6.25"',
        '週末\n\nタイトル,メモ,URL\nÅ Bar,Oat,"https://maps.example/search/53.5,-6.25"',
        'Title,Note,URL\nÅ Bar,Oat,"https://maps.example/@1.5,2.5,17z/data=!3d53.5!4d-6.25"',
        'Название,Заметка,URL,Теги,Комментарий\nÅ Bar,,"?q=53.5,-6.25",Кофе,Oat',
        'Titolo,Nota,URL,Commento\nÅ Bar,,"?q=53.5,-6.25",Oat',
        "[2026] cafés\nPlace,Name,Lat,Lng,Note\nDublin,Å Bar,53.5,-6.25,Oat",
        "Nom;Latitude;Longitude;Mes notes\nÅ Bar;53,5;-6,25;Oat",
        build_geojson({"location": {"name": "Å Bar"}, "Comment": "Oat"}, [-6.25, 53.5]),
        build_geojson({"Location": {"Business Name": "Å Bar"}, "note": "Oat"}, [-6.25, 53.5, 9]),
        build_geojson({"name": "Å Bar", "note": "Oat", "google_maps_url": "?q=53.5,-6.25"}, [0, 0]),
    ],
)
def test_every_form_of_a_file_gives_the_same_row(text):
    row = read_row(text)

    assert (row.name, row.position, row.note) == ("Å Bar", (53.5, -6.25), "Oat")


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("name,lat,lng\nAlba,91,0", "invalid_position"),
        ("name,lat,lng\nAlba,nan,1", "invalid_position"),
        ("name,lat,lng\nAlba,53.5,", "invalid_position"),
        ("name,lat,lng\nAlba,53,5,-6,25", "extra_cells"),
        ("name,note\n,Only a note", "no_name_or_position"),
        (build_geojson({"Comment": "No location information"}, [0, 0]), "no_name_or_position"),
        (build_geojson({"name": "A walk"}, [[1, 2], [3, 4]]), "invalid_position"),
        ('{"features": [null]}', "no_name_or_position"),
    ],
)
def test_unusable_row_is_kept_with_its_reason(text, expected_reason):
    row = read_row(text)

    assert (row.skip_reason, row.position) == (expected_reason, None)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"name,note\n", "no places"),
        (b"Alba,53.5,-6.25", "no “Name” column"),
        (b"Alba\nCoffee Shop\nBica", "no “Name” column"),
        (b"name,latitude\nAlba,53.5", "both a “Latitude” and a “Longitude”"),
        (b'name,note\nAlba,"Open\nBica,', "Row 2 has a stray quotation mark"),
        ("name\nCafé".encode("cp1252"), "isn’t UTF-8"),
        (b"PK\x03\x04", "ZIP archive or an Excel workbook"),
        (b'{\n"features": [', "cut short at line 2"),
        (b'// My list\n{"features": []}', "damaged or cut short at line 1"),
        (b'```json\n{"features": []}\n```', "damaged or cut short at line 1"),
        (b'{"visits": []}', "isn’t a list of places"),
        (b'{"formatVersion": 2, "features": []}', "newer version"),
        pytest.param(b'{"a": ' * 100_000, "too large", id="deep nesting"),
        pytest.param(b"name" + b"\nAlba" * 5001, "more than 5,000 rows", id="5,001 rows"),
    ],
)
def test_unusable_file_names_the_cause(content, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        read_rows(content)


def test_rows_are_numbered_as_in_a_spreadsheet():
    rows = read_rows(b'name,note\nAlba,"Two\nlines"\n\nBica,')

    assert [row.number for row in rows] == [2, 4]


def test_delimiter_is_found_when_only_the_name_column_is_known():
    assert read_row("Name (English);Rating\nAlba;5").name == "Alba"


def test_note_and_comment_are_both_kept():
    assert read_row("Title,Note,URL,Comment\nAlba,=1+1,,Upstairs").note == "=1+1\nUpstairs"


def test_long_note_is_truncated_and_marked():
    row = read_row(f"name,note\nAlba,{'x' * 501}")

    assert (len(row.note), row.is_note_truncated) == (500, True)


def test_characters_that_postgresql_rejects_are_removed():
    assert read_row(build_geojson({"name": "Al\0ba\ud800"})).name == "Alba?"


@pytest.mark.parametrize(
    ("cell", "expected_state"),
    [("Go back", "go_back"), ("visited", "visited"), ("", "want_to_try"), ("5/5", "want_to_try")],
)
def test_state_defaults_to_want_to_try(cell, expected_state):
    assert read_row(f"name,state\nAlba,{cell}").state == expected_state
