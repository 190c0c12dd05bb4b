import pytest

from cupstamp.core.text import build_search_text, fold_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Łódź", "lodz"),
        ("Mu\u0308nchen", "munchen"),
        ("Straße", "strasse"),
        ("İstanbul Kadıköy", "istanbul kadikoy"),
        ("Bewley’s", "bewleys"),
        ("  Café-Bar & Co. ", "cafe bar co"),
        ("ＣＡＦＥ", "cafe"),
        ("Αθήνα", "αθηνα"),
        ("コメダ珈琲", "コメダ珈琲"),
        ("서울", "서울"),
        ("ร้านกาแฟ", "ร้านกาแฟ"),
        ("☕️ %_", ""),
    ],
)
def test_folding_drops_case_accents_and_punctuation(text, expected):
    assert fold_text(text) == expected


def test_search_text_adds_a_transliteration():
    assert build_search_text("Кофе") == "кофе kofe"


def test_search_text_holds_each_name_once():
    assert build_search_text("München", "Munchen", "", "Munich") == "munchen munich"
