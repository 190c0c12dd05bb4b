import factory

from cupstamp.cafes.models import Cafe, City, build_cafe_search_text


class CityFactory(factory.django.DjangoModelFactory):
    """Helsinki by default. The same name and region give the same row."""

    class Meta:
        model = City
        django_get_or_create = ("name", "region")

    id = factory.Sequence(lambda index: 100_000_000 + index)
    name = "Helsinki"
    region = "Uusimaa"
    country_code = "FI"
    country_name = "Finland"
    time_zone = "Europe/Helsinki"
    population = 650_000
    lat = 60.16952
    lng = 24.93545


class CafeFactory(factory.django.DjangoModelFactory):
    """A listed café at the centre of its city."""

    class Meta:
        model = Cafe

    provider_place_id = factory.Sequence(lambda index: f"test:{index}")
    name = factory.Sequence(lambda index: f"Café {index}")
    search_text = factory.LazyAttribute(lambda cafe: build_cafe_search_text(cafe.name))
    city = factory.SubFactory(CityFactory)
    city_name = factory.SelfAttribute("city.name")
    country_code = factory.SelfAttribute("city.country_code")
    country_name = factory.SelfAttribute("city.country_name")
    time_zone = factory.SelfAttribute("city.time_zone")
    lat = factory.SelfAttribute("city.lat")
    lng = factory.SelfAttribute("city.lng")
