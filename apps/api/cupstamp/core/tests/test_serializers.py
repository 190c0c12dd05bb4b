from rest_framework import serializers

from cupstamp.core.serializers import CamelCaseSerializer


class DrinkSerializer(CamelCaseSerializer):
    drink_name = serializers.CharField()
    name_length = serializers.SerializerMethodField()

    def validate_drink_name(self, value):
        return value.title()

    def get_name_length(self, drink):
        return len(drink["drink_name"])


def test_output_keys_are_camel_case():
    assert DrinkSerializer({"drink_name": "Mocha"}).data == {"drinkName": "Mocha", "nameLength": 5}


def test_input_is_validated_by_snake_case_hooks():
    assert DrinkSerializer().run_validation({"drinkName": "mocha"}) == {"drink_name": "Mocha"}
