"""Schemathesis calls every operation as a moderator. CONTRACT_EXAMPLES=200 makes a long run."""

import os

import hypothesis
import pytest
import requests
import schemathesis
from django.conf import settings
from django.db import connection, transaction
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

EXAMPLE_COUNT = int(os.environ.get("CONTRACT_EXAMPLES", "3"))
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


def get_label(operation):
    return operation.label


def generate_cases(operation, mode):
    cases = []

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def select_values(values, names):
    return {name: values[name] for name in names if name in values}


def send_case(client, case):
    """Send `case`, undo its writes, check the response against the schema and return its status."""
    request = requests.Request(**case.as_transport_kwargs("http://testserver")).prepare()
    content_type = request.headers.get("Content-Type", "")
    with transaction.atomic():
        response = client.generic(
            request.method, request.path_url, request.body or "", content_type
        )
        content = response.getvalue()
        connection.check_constraints()
        transaction.set_rollback(True)
    headers = {name: [value] for name, value in response.items()}
    case.validate_response(
        schemathesis.Response(
            response.status_code, headers, content, request, elapsed=0, verify=True
        ),
        checks=CHECKS,
    )
    return response.status_code


@pytest.mark.parametrize("operation", OPERATIONS, ids=get_label)
def test_valid_requests_get_documented_responses(operation, api_client, known_values):
    statuses = []
    for case in generate_cases(operation, schemathesis.GenerationMode.POSITIVE):
        # Generated ids match no row, so each part of the request is also sent with known values.
        statuses.append(send_case(api_client, case))
        if case.path_parameters:
            case.path_parameters = select_values(known_values, case.path_parameters)
            statuses.append(send_case(api_client, case))
        if query := select_values(known_values, [parameter.name for parameter in operation.query]):
            case.query |= query
            statuses.append(send_case(api_client, case))
        if isinstance(case.body, dict):
            case.body |= select_values(known_values, case.body)
            statuses.append(send_case(api_client, case))

    assert min(statuses) < 300


@pytest.mark.parametrize(
    "operation",
    [operation for operation in OPERATIONS if operation.body or operation.query],
    ids=get_label,
)
def test_invalid_requests_get_documented_responses(operation, api_client, known_values):
    for case in generate_cases(operation, schemathesis.GenerationMode.NEGATIVE):
        case.path_parameters = select_values(known_values, case.path_parameters)

        assert send_case(api_client, case) < 500
