from cupstamp.cafes.models import MAX_TEXT_LENGTH

HOUSE_NUMBER_FIRST_COUNTRIES = frozenset({
    "AE", "AU", "CA", "DZ", "EG", "FR", "GB", "GG", "GH", "GI", "HK", "IE", "IM", "IN", "JE", "JM",
    "KE", "LK", "LU", "MA", "MC", "MT", "MY", "NG", "NZ", "PH", "PK", "PR", "SA", "SG", "TH", "TN",
    "US", "VN", "ZA",
})  # fmt: skip


def format_address(street: str, house_number: str, country_code: str) -> str:
    if country_code in HOUSE_NUMBER_FIRST_COUNTRIES:
        address = f"{house_number} {street}"
    else:
        address = f"{street} {house_number}"
    return address.strip()[:MAX_TEXT_LENGTH]
