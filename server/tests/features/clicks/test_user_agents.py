import pytest
from hypothesis import given
from hypothesis import strategies as st

from atajo.features.clicks.user_agents import get_device_type, is_bot
from atajo.models.click import DeviceType
from tests.click_helpers import IPHONE_USER_AGENT

CHROME_ENGINE = "AppleWebKit/537.36 (KHTML, like Gecko) Chrome/138.0.0.0 Safari/537.36"
WINDOWS_CHROME = f"Mozilla/5.0 (Windows NT 10.0; Win64; x64) {CHROME_ENGINE}"
ANDROID_CHROME = f"Mozilla/5.0 (Linux; Android 10; K) {CHROME_ENGINE}"


@pytest.mark.parametrize(
    "user_agent",
    [
        "",
        "Mozilla/5.0",
        "Mozilla/5.0 (Windows NT 10.0; Win64; x64)",
        "NewHttpLibrary/3.2",
        "Mozilla/5.0 (compatible; Unheard/1.0) Gecko",
        f"{WINDOWS_CHROME} FutureBot/2",
        f"{WINDOWS_CHROME} price-crawler",
        f"{WINDOWS_CHROME} ChatLinkPreview/1",
        f"{WINDOWS_CHROME} (+https://vendor.example/about)",
        f"{WINDOWS_CHROME} (operator@vendor.example)",
        f"{WINDOWS_CHROME} Chrome-Lighthouse",
        f"{ANDROID_CHROME} Google-Safety",
        WINDOWS_CHROME.replace("Chrome/", "HeadlessChrome/"),
    ],
)
def test_automated_client_is_a_bot(user_agent):
    assert is_bot(user_agent)


@pytest.mark.parametrize(
    "user_agent",
    [
        WINDOWS_CHROME,
        IPHONE_USER_AGENT,
        "Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0",
        "Mozilla/5.0 (compatible; MSIE 10.0; Windows NT 6.1; Trident/6.0)",
        "Opera/9.80 (Android; Opera Mini/88.0/191.3; U; es) Presto/2.12.423 Version/12.16",
        f"Mozilla/5.0 (Linux; Android 13; CUBOT KingKong 9) {CHROME_ENGINE}",
        f"Mozilla/5.0 (Linux; Android 12; Spider X1 Build/SP1A; wv) {CHROME_ENGINE}",
        f"{ANDROID_CHROME} [FB_IAB/FB4A;FBAV/480.0.0.1;] MetaIAB Facebook",
        f"{ANDROID_CHROME} Telegram-Android/11.2.3",
        f"{IPHONE_USER_AGENT} GSA/380.0",
        f"{IPHONE_USER_AGENT} Instagram 350.0 (iPhone16,2; iOS 18_5; es_EC)",
    ],
)
def test_browser_is_not_a_bot(user_agent):
    assert not is_bot(user_agent)


@given(st.text())
def test_library_is_a_bot_whatever_follows_its_name(text):
    assert is_bot(f"curl/8 {text}")


@pytest.mark.parametrize(
    ("user_agent", "expected_type"),
    [
        (IPHONE_USER_AGENT, DeviceType.IOS),
        ("Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) WebKit CriOS/138", DeviceType.IOS),
        (ANDROID_CHROME, DeviceType.ANDROID),
        (WINDOWS_CHROME, DeviceType.DESKTOP),
        (f"Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) {CHROME_ENGINE}", DeviceType.DESKTOP),
        (f"Mozilla/5.0 (X11; CrOS x86_64 14541.0.0) {CHROME_ENGINE}", DeviceType.DESKTOP),
        (f"Mozilla/5.0 (Windows Phone 10.0; Android 6.0) {CHROME_ENGINE}", DeviceType.OTHER),
        (f"Mozilla/5.0 (Windows NT 10.0; Xbox; Xbox One) {CHROME_ENGINE}", DeviceType.OTHER),
        (f"Mozilla/5.0 (SMART-TV; Linux; Tizen 8.0) {CHROME_ENGINE}", DeviceType.OTHER),
        ("Mozilla/5.0 (Mobile; rv:84.0) Gecko/84.0 KAIOS/3.0", DeviceType.OTHER),
    ],
)
def test_get_device_type_reads_platform(user_agent, expected_type):
    assert get_device_type(user_agent) == expected_type
