# The server image. From the repository root: docker build -f infra/Dockerfile apps/api
FROM python:3.11-slim-bookworm

ENV PYTHONUNBUFFERED=1 MEDIA_ROOT=/media
WORKDIR /app

# osmium links against libexpat, which the slim image lacks.
RUN apt-get update \
    && apt-get install --yes --no-install-recommends libexpat1 \
    && rm -rf /var/lib/apt/lists/*

COPY requirements.txt .
RUN pip install --no-cache-dir --require-hashes -r requirements.txt

# dev/, which holds the test logins, is not copied.
COPY manage.py .
COPY config config
COPY cupstamp cupstamp
RUN python -m compileall -q . && useradd --uid 10001 --create-home cupstamp

USER cupstamp
EXPOSE 8000
CMD ["gunicorn", "--config", "python:config.gunicorn", "--bind", "0.0.0.0:8000"]
