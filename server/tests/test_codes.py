import pytest

from nibblecrate.codes import MalformedCodeError, normalize_code


@pytest.mark.parametrize(
    "typed_code",
    [
        "A0B1C1D2",
        " a0b1-c1d2\n",
        "AOBI CLD2",
        "aobi\u2013cld2",
        "A0B1\u00a0\u200bC1D2",
        "\uff21\uff10B1C1D2",
        "https://nibblecrate.example/links/badge?code=A0B1C1D2",
        "nibblecrate://links/sign-in?email=gran%40example.com&code=A0B1C1D2",
        "Add my badge! https://nibblecrate.example/links/badge?code=A0B1C1D2&source=chat. Have fun",
    ],
)
def test_typed_code_is_normalized(typed_code):
    assert normalize_code(typed_code, length=8) == "A0B1C1D2"


@pytest.mark.parametrize("typed_code", ["", "A0B1C1D", "A0B1C1D23", "https://example.com/menu"])
def test_code_of_another_length_is_malformed(typed_code):
    with pytest.raises(MalformedCodeError):
        normalize_code(typed_code, length=8)
